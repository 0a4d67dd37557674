export const settingsTexts = {
  settings: {
    title: 'Réglages',
    languageHint: 'S’applique aux nouveaux récits. Les visites enregistrées gardent leur langue.',
    narrationLength: 'Longueur du récit',
    lengths: { short: 'Court', standard: 'Standard' },
    lengthHint: 'Un récit court compte environ 150 mots, un récit standard environ 300.',
    speechRate: 'Débit de la voix par défaut',
    units: 'Distances',
    unitSystems: { metric: 'Kilomètres', imperial: 'Miles' },
    privacy: 'Confidentialité',
    privacyHint: 'Ni compte ni pistage. Vos visites et réglages ne sont enregistrés que sur ce téléphone.',
    privacyPolicy: 'Politique de confidentialité',
    deleteAll: 'Supprimer toutes les données',
    deleteTitle: 'Supprimer toutes les données ?',
    deleteMessage: 'Vos visites, balades, lieux enregistrés et réglages seront supprimés de ce téléphone.',
    deleteFailed: 'Impossible de tout supprimer. Veuillez réessayer.',
  },
  about: {
    title: 'À propos',
    privacy:
      'Pour trouver des lieux, l’application envoie à notre serveur le centre approximatif de la carte et vos recherches. Une recherche que vous validez est transmise à Wikipédia, sauf si notre serveur connaît une ville ou un site majeur portant exactement ce nom. Notre serveur ne conserve rien sur vous. La carte est fournie par Apple ou Google, selon leurs règles de confidentialité.',
    credits: 'Crédits des données',
    openStreetMap: 'Lieux et adresses © contributeurs d’OpenStreetMap, ODbL',
    wikipedia: 'Articles des contributeurs de Wikipédia, CC BY-SA 4.0',
    wikidata: 'Noms et faits, CC0',
    commons: 'Photos, chacune avec son auteur et sa licence',
  },
};
