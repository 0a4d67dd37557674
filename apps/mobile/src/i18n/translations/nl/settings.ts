export const settingsTexts = {
  settings: {
    title: 'Instellingen',
    languageHint: 'Geldt voor nieuwe verhalen. Opgeslagen rondleidingen houden hun taal.',
    narrationLength: 'Lengte van het verhaal',
    lengths: { short: 'Kort', standard: 'Standaard' },
    lengthHint: 'Kort is ongeveer 150 woorden, standaard ongeveer 300.',
    speechRate: 'Standaard spreeksnelheid',
    units: 'Afstanden',
    unitSystems: { metric: 'Kilometers', imperial: 'Mijlen' },
    privacy: 'Privacy',
    privacyHint:
      'Geen account en geen tracking. Je rondleidingen en instellingen staan alleen op deze telefoon.',
    privacyPolicy: 'Privacybeleid',
    deleteAll: 'Alle gegevens verwijderen',
    deleteTitle: 'Alle gegevens verwijderen?',
    deleteMessage:
      'Je rondleidingen, wandelingen, opgeslagen plekken en instellingen worden van deze telefoon verwijderd.',
    deleteFailed: 'Niet alles kon worden verwijderd. Probeer het opnieuw.',
  },
  about: {
    title: 'Over de app',
    privacy:
      'Om plekken te vinden stuurt de app het afgeronde midden van de kaart en je zoekopdrachten naar onze server. Een zoekopdracht die je bevestigt gaat door naar Wikipedia, tenzij onze server een stad of bekende plek met precies die naam kent. Onze server bewaart niets over jou. De kaart komt van Apple of Google en valt onder hun privacyvoorwaarden.',
    credits: 'Bronvermelding',
    openStreetMap: 'Plekken en adressen © OpenStreetMap-bijdragers, ODbL',
    wikipedia: 'Artikelen van Wikipedia-bijdragers, CC BY-SA 4.0',
    wikidata: 'Namen en feiten, CC0',
    commons: 'Foto’s, elk met maker en licentie',
  },
};
