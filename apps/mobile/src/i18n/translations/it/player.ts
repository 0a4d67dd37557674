export const playerTexts = {
  player: {
    play: 'Riproduci',
    pause: 'Pausa',
    stop: 'Interrompi la riproduzione',
    skipBack: 'Indietro di 15 secondi',
    speed: 'Velocità',
    rate: '{{rate, number}}×',
    progress: 'Avanzamento della storia',
    nowPlaying: 'In riproduzione',
    paused: 'In pausa',
    guidePaused: 'La guida è in pausa',
    speechFailed: 'La voce si è interrotta. Tocca Riproduci per riprovare.',
    noVoice: 'Nessuna voce installata per questa lingua; solo modalità lettura.',
    installVoiceIos:
      'Per aggiungere una voce, apri Impostazioni › Accessibilità › Lettura e voce (o Contenuti letti ad alta voce) › Voci.',
    installVoiceAndroid:
      'Per aggiungere una voce, apri Impostazioni › Accessibilità › Output sintesi vocale e installa i dati vocali.',
  },
};
