export const historyTexts = {
  history: {
    title: 'Historique',
    empty: 'Vos visites apparaîtront ici.',
    emptyHint:
      'Choisissez un lieu sur la carte et touchez Écouter. Les récits enregistrés s’écoutent aussi hors ligne.',
    tours: 'Visites',
    walks: 'Balades',
    clearAll: 'Tout effacer',
    clearTitle: 'Effacer l’historique ?',
    clearMessage: 'Toutes les visites, questions et balades seront supprimées de ce téléphone.',
    earlierVersion: 'Version précédente',
    questionCount_zero: '{{count, number}} question',
    questionCount_one: '{{count, number}} question',
    questionCount_other: '{{count, number}} questions',
  },
};
