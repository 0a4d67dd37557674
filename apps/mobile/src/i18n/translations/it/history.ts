export const historyTexts = {
  history: {
    title: 'Cronologia',
    empty: 'Le tue visite appariranno qui.',
    emptyHint: 'Scegli un luogo sulla mappa e tocca Ascolta. Le storie salvate si ascoltano anche offline.',
    tours: 'Visite',
    walks: 'Percorsi',
    clearAll: 'Svuota',
    clearTitle: 'Svuotare la cronologia?',
    clearMessage: 'Tutte le visite, le domande e i percorsi saranno eliminati da questo telefono.',
    earlierVersion: 'Versione precedente',
    questionCount_zero: '{{count, number}} domande',
    questionCount_one: '{{count, number}} domanda',
    questionCount_other: '{{count, number}} domande',
  },
};
