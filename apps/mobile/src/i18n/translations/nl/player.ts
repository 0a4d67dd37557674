export const playerTexts = {
  player: {
    play: 'Afspelen',
    pause: 'Pauzeren',
    stop: 'Afspelen stoppen',
    skipBack: '15 seconden terug',
    speed: 'Snelheid',
    rate: '{{rate, number}}×',
    progress: 'Voortgang van het verhaal',
    nowPlaying: 'Speelt nu',
    paused: 'Gepauzeerd',
    guidePaused: 'Je gids is gepauzeerd',
    speechFailed: 'De stem is uitgevallen. Tik op Afspelen om het opnieuw te proberen.',
    noVoice: 'Geen stem geïnstalleerd voor deze taal; alleen leesmodus.',
    installVoiceIos:
      'Voeg een stem toe via Instellingen › Toegankelijkheid › Lezen en spreken (of Gesproken materiaal) › Stemmen.',
    installVoiceAndroid:
      'Open Instellingen › Toegankelijkheid › Tekst-naar-spraakuitvoer en installeer de spraakgegevens.',
  },
};
