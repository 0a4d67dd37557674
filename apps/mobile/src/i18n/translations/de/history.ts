export const historyTexts = {
  history: {
    title: 'Verlauf',
    empty: 'Hier erscheinen deine Führungen.',
    emptyHint:
      'Wähle einen Ort auf der Karte und tippe auf „Anhören“. Gespeicherte Geschichten laufen auch offline.',
    tours: 'Führungen',
    walks: 'Spaziergänge',
    clearAll: 'Alle löschen',
    clearTitle: 'Verlauf löschen?',
    clearMessage: 'Alle Führungen, Fragen und Spaziergänge werden von diesem Handy gelöscht.',
    earlierVersion: 'Frühere Fassung',
    questionCount_zero: '{{count, number}} Fragen',
    questionCount_one: '{{count, number}} Frage',
    questionCount_other: '{{count, number}} Fragen',
  },
};
