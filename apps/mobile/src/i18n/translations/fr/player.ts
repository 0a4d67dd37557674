export const playerTexts = {
  player: {
    play: 'Lecture',
    pause: 'Pause',
    stop: 'Arrêter la lecture',
    skipBack: 'Reculer de 15 secondes',
    speed: 'Vitesse',
    rate: '{{rate, number}}×',
    progress: 'Progression du récit',
    nowPlaying: 'Lecture en cours',
    paused: 'En pause',
    guidePaused: 'Votre guide est en pause',
    speechFailed: 'La voix s’est interrompue. Touchez Lecture pour réessayer.',
    noVoice: 'Aucune voix installée pour cette langue ; mode texte uniquement.',
    installVoiceIos:
      'Pour ajouter une voix, ouvrez Réglages › Accessibilité › Lire et énoncer (ou Contenu énoncé) › Voix.',
    installVoiceAndroid:
      'Pour ajouter une voix, ouvrez Paramètres › Accessibilité › Sortie de la synthèse vocale, puis installez les données vocales.',
  },
};
