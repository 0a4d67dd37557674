export const planTexts = {
  plan: {
    title: 'Plan wandeling',
    introduction:
      'Elk verhaal begint zodra je aankomt, met je telefoon in je zak. De wandeling start in het midden van de kaart.',
    duration: 'Tijd',
    pace: 'Tempo',
    paces: { normal: 'Normaal', relaxed: 'Rustig' },
    route: 'Route',
    roundTrip: 'Rondwandeling',
    oneWay: 'Enkele reis',
    interests: 'Interesses (optioneel)',
    submit: 'Plan mijn wandeling',
    planning: 'Plannen…',
    failures: {
      'too-few-sights': 'Er zijn te weinig plekken op loopafstand. Neem meer tijd of verschuif de kaart.',
      'too-few-matches': 'Minder dan twee plekken passen bij je interesses. Kies meer interesses, of geen.',
      'too-little-time': 'In deze tijd passen minder dan twee stops. Neem meer tijd of verschuif de kaart.',
    },
  },
  download: {
    start: 'Wandeling downloaden',
    cancel: 'Download annuleren',
    progress: 'Gedownload: {{done, number}} van {{total, number}}',
    complete: 'Gedownload. Deze wandeling werkt offline.',
    failed: 'Sommige verhalen konden niet worden gedownload.',
    noVoiceTitle: 'Geen offline stem voor deze taal',
    noVoiceMessage: 'Je kunt de verhalen lezen, maar ze worden niet voorgelezen.',
    anyway: 'Toch downloaden',
    statuses: {
      missing: 'Niet gedownload',
      queued: 'Wachten…',
      downloading: 'Downloaden…',
      waiting: 'Dienst is bezet, even wachten…',
      failed: 'Download mislukt',
      incomplete: 'Bronnen of foto ontbreken',
    },
  },
};
