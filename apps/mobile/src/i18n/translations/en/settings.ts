export const settingsTexts = {
  settings: {
    title: 'Settings',
    languageHint: 'Applies to new stories. Saved tours keep their language.',
    narrationLength: 'Narration length',
    lengths: { short: 'Short', standard: 'Standard' },
    lengthHint: 'Short is about 150 words, and Standard about 300.',
    speechRate: 'Default speech rate',
    units: 'Distances',
    unitSystems: { metric: 'Kilometres', imperial: 'Miles' },
    privacy: 'Privacy',
    privacyHint: 'No account and no tracking. Your tours and settings are stored only on this phone.',
    privacyPolicy: 'Privacy policy',
    deleteAll: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteMessage: 'Your tours, walks, saved sights and settings will be deleted from this phone.',
    deleteFailed: "Couldn't delete everything. Please try again.",
  },
  about: {
    title: 'About',
    privacy:
      "To find sights, the app sends our server the map's approximate centre and what you search for. A search that you submit is passed on to Wikipedia, unless our server knows a city or landmark of exactly that name. Our server keeps no record of you. The map comes from Apple or Google, under their privacy terms.",
    credits: 'Data credits',
    openStreetMap: 'Sights and addresses © OpenStreetMap contributors, ODbL',
    wikipedia: 'Articles by Wikipedia contributors, CC BY-SA 4.0',
    wikidata: 'Names and facts, CC0',
    commons: 'Photos, each shown with its author and licence',
  },
};
