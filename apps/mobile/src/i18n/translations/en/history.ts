export const historyTexts = {
  history: {
    title: 'History',
    empty: 'Your tours will appear here.',
    emptyHint: 'Choose a sight on the map and press Listen. Saved stories also play offline.',
    tours: 'Tours',
    walks: 'Walks',
    clearAll: 'Clear all',
    clearTitle: 'Clear your history?',
    clearMessage: 'All tours, questions and walks will be deleted from this phone.',
    earlierVersion: 'Earlier version',
    questionCount_zero: '{{count, number}} questions',
    questionCount_one: '{{count, number}} question',
    questionCount_other: '{{count, number}} questions',
  },
};
