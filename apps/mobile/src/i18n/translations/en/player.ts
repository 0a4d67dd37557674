export const playerTexts = {
  player: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop playing',
    skipBack: 'Back 15 seconds',
    speed: 'Speed',
    rate: '{{rate, number}}×',
    progress: 'Story progress',
    nowPlaying: 'Now playing',
    paused: 'Paused',
    guidePaused: 'Your guide is paused',
    speechFailed: 'The voice stopped working. Press Play to try again.',
    noVoice: 'No voice installed for this language; reading mode only.',
    installVoiceIos:
      'To add a voice, open Settings › Accessibility › Read & Speak (or Spoken Content) › Voices.',
    installVoiceAndroid:
      'To add a voice, open Settings › Accessibility › Text-to-speech output, and install the voice data.',
  },
};
