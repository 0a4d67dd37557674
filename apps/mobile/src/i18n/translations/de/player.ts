export const playerTexts = {
  player: {
    play: 'Abspielen',
    pause: 'Pause',
    stop: 'Wiedergabe beenden',
    skipBack: '15 Sekunden zurück',
    speed: 'Tempo',
    rate: '{{rate, number}}×',
    progress: 'Fortschritt der Geschichte',
    nowPlaying: 'Läuft gerade',
    paused: 'Pausiert',
    guidePaused: 'Die Führung ist pausiert',
    speechFailed: 'Die Sprachausgabe ist ausgefallen. Tippe auf „Abspielen“, um es erneut zu versuchen.',
    noVoice: 'Für diese Sprache ist keine Stimme installiert; nur Lesemodus.',
    installVoiceIos:
      'Stimmen lädst du unter Einstellungen › Bedienungshilfen › Lesen & Sprechen (oder Gesprochene Inhalte) › Stimmen.',
    installVoiceAndroid:
      'Öffne Einstellungen › Bedienungshilfen › Text-in-Sprache-Ausgabe und installiere die Sprachdaten.',
  },
};
