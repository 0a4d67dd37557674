export const historyTexts = {
  history: {
    title: 'Geschiedenis',
    empty: 'Je rondleidingen verschijnen hier.',
    emptyHint: 'Kies een plek op de kaart en tik op Luisteren. Opgeslagen verhalen spelen ook offline.',
    tours: 'Rondleidingen',
    walks: 'Wandelingen',
    clearAll: 'Wis alles',
    clearTitle: 'Geschiedenis wissen?',
    clearMessage: 'Alle rondleidingen, vragen en wandelingen worden van deze telefoon verwijderd.',
    earlierVersion: 'Eerdere versie',
    questionCount_zero: '{{count, number}} vragen',
    questionCount_one: '{{count, number}} vraag',
    questionCount_other: '{{count, number}} vragen',
  },
};
