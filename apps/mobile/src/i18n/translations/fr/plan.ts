export const planTexts = {
  plan: {
    title: 'Balade',
    introduction:
      'Chaque récit démarre à votre arrivée, téléphone en poche. La balade part du centre de la carte.',
    duration: 'Durée',
    pace: 'Allure',
    paces: { normal: 'Normale', relaxed: 'Tranquille' },
    route: 'Parcours',
    roundTrip: 'Boucle',
    oneWay: 'Aller simple',
    interests: 'Centres d’intérêt (facultatif)',
    submit: 'Créer ma balade',
    planning: 'Création…',
    failures: {
      'too-few-sights':
        'Il y a trop peu de lieux à portée pour une balade. Prévoyez plus de temps ou déplacez la carte.',
      'too-few-matches':
        'Moins de deux lieux correspondent à vos centres d’intérêt. Choisissez-en davantage, ou aucun.',
      'too-little-time':
        'Cette durée ne permet pas deux étapes. Prévoyez plus de temps ou déplacez la carte.',
    },
    stairs: 'Escaliers',
    allowStairs: 'Peu importe',
    avoidStairs: 'À éviter',
    stairsHint: 'L’itinéraire évite les escaliers si possible. La carte ne les indique pas toujours tous.',
    unreachable: 'Le service est injoignable. Réessayez dans un instant.',
    estimated: 'Les durées et les distances sont estimées.',
    estimatedHint:
      'Aucun itinéraire par les rues n’est disponible ici : pas de guidage, et des escaliers sont possibles.',
    suggestions: 'Ajouter un lieu proche',
    addStop: 'Ajouter {{name}}',
    omitted: 'Un lieu a été écarté, car aucun chemin public n’y mène.',
  },
  download: {
    start: 'Télécharger la balade',
    cancel: 'Annuler le téléchargement',
    progress: 'Téléchargés : {{done, number}} sur {{total, number}}',
    complete: 'Téléchargée. Cette balade fonctionne hors ligne.',
    unsaved: 'Pas encore enregistrée sur ce téléphone.',
    failed: 'Certains récits n’ont pas pu être téléchargés.',
    noVoiceTitle: 'Aucune voix hors ligne pour cette langue',
    noVoiceMessage: 'Vous pourrez lire les récits, mais pas les écouter.',
    anyway: 'Télécharger quand même',
    statuses: {
      missing: 'Non téléchargé',
      queued: 'En attente…',
      downloading: 'Téléchargement…',
      waiting: 'Service surchargé, en attente…',
      failed: 'Échec du téléchargement',
      incomplete: 'Sources ou photo manquantes',
    },
    willResume: 'Le téléchargement reprendra tout seul.',
    incomplete: 'Pas encore disponible hors ligne',
  },
};
