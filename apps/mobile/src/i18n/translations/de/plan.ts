export const planTexts = {
  plan: {
    title: 'Spaziergang',
    introduction:
      'Jede Geschichte beginnt, sobald du ankommst – das Handy bleibt in der Tasche. Der Spaziergang startet in der Kartenmitte.',
    duration: 'Dauer',
    pace: 'Tempo',
    paces: { normal: 'Normal', relaxed: 'Gemütlich' },
    route: 'Strecke',
    roundTrip: 'Rundweg',
    oneWay: 'Nur Hinweg',
    interests: 'Interessen (optional)',
    submit: 'Spaziergang planen',
    planning: 'Wird geplant …',
    failures: {
      'too-few-sights':
        'Für einen Spaziergang ist zu wenig Sehenswertes in Reichweite. Plane mehr Zeit ein oder verschiebe die Karte.',
      'too-few-matches':
        'Weniger als zwei Orte passen zu deinen Interessen. Wähle mehr Interessen oder keine.',
      'too-little-time':
        'In diese Zeit passen weniger als zwei Stationen. Plane mehr Zeit ein oder verschiebe die Karte.',
    },
    stairs: 'Treppen',
    allowStairs: 'Egal',
    avoidStairs: 'Treppen meiden',
    stairsHint: 'Die Route meidet Treppen, wo es geht. Die Karte kennt vielleicht nicht alle.',
    unreachable: 'Der Dienst ist nicht erreichbar. Versuche es gleich noch einmal.',
    estimated: 'Zeiten und Entfernungen sind geschätzt.',
    estimatedHint:
      'Hier ist keine Straßenroute verfügbar. Es gibt daher keine Wegansagen, und Treppen sind möglich.',
    suggestions: 'Ort in der Nähe hinzufügen',
    addStop: '{{name}} hinzufügen',
    omitted: 'Ein Ort wurde ausgelassen, weil kein öffentlicher Weg dorthin führt.',
  },
  download: {
    start: 'Spaziergang laden',
    cancel: 'Download abbrechen',
    progress: 'Geladen: {{done, number}} von {{total, number}}',
    complete: 'Geladen. Dieser Spaziergang funktioniert offline.',
    unsaved: 'Noch nicht auf diesem Handy gespeichert.',
    failed: 'Einige Geschichten konnten nicht geladen werden.',
    noVoiceTitle: 'Keine Offline-Stimme für diese Sprache',
    noVoiceMessage: 'Du kannst die Geschichten lesen, sie werden aber nicht vorgelesen.',
    anyway: 'Trotzdem laden',
    statuses: {
      missing: 'Nicht geladen',
      queued: 'Wartet …',
      downloading: 'Wird geladen …',
      waiting: 'Dienst ausgelastet, bitte warten …',
      failed: 'Download fehlgeschlagen',
      incomplete: 'Quellen oder Foto fehlen',
    },
    willResume: 'Der Download geht von selbst weiter.',
    incomplete: 'Noch nicht offline nutzbar',
  },
};
