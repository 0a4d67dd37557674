export const planTexts = {
  plan: {
    title: 'Crea percorso',
    introduction:
      'Ogni storia parte al tuo arrivo, con il telefono in tasca. Il percorso a piedi inizia dal centro della mappa.',
    duration: 'Durata',
    pace: 'Andatura',
    paces: { normal: 'Normale', relaxed: 'Tranquilla' },
    route: 'Tipo di percorso',
    roundTrip: 'Ad anello',
    oneWay: 'Solo andata',
    interests: 'Interessi (facoltativo)',
    submit: 'Crea il mio percorso',
    planning: 'Creazione…',
    failures: {
      'too-few-sights':
        'Ci sono troppo pochi luoghi raggiungibili a piedi. Scegli più tempo o sposta la mappa.',
      'too-few-matches': 'Meno di due luoghi corrispondono ai tuoi interessi. Scegline di più, o nessuno.',
      'too-little-time': 'Questo tempo non basta per due tappe. Scegli più tempo o sposta la mappa.',
    },
  },
  download: {
    start: 'Scarica il percorso',
    cancel: 'Annulla il download',
    progress: 'Scaricate: {{done, number}} su {{total, number}}',
    complete: 'Scaricato. Questo percorso funziona offline.',
    unsaved: 'Non ancora salvato su questo telefono.',
    failed: 'Impossibile scaricare alcune storie.',
    noVoiceTitle: 'Nessuna voce offline per questa lingua',
    noVoiceMessage: 'Potrai leggere le storie, ma non ascoltarle.',
    anyway: 'Scarica comunque',
    statuses: {
      missing: 'Non scaricata',
      queued: 'In attesa…',
      downloading: 'Download…',
      waiting: 'Servizio occupato, in attesa…',
      failed: 'Download non riuscito',
      incomplete: 'Mancano le fonti o la foto',
    },
  },
};
