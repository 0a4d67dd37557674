export const settingsTexts = {
  settings: {
    title: 'Einstellungen',
    languageHint: 'Gilt für neue Geschichten. Gespeicherte Führungen behalten ihre Sprache.',
    narrationLength: 'Länge der Geschichten',
    lengths: { short: 'Kurz', standard: 'Standard' },
    lengthHint: 'Kurz sind etwa 150 Wörter, Standard etwa 300.',
    speechRate: 'Standard-Sprechtempo',
    units: 'Entfernungen',
    unitSystems: { metric: 'Kilometer', imperial: 'Meilen' },
    privacy: 'Datenschutz',
    privacyHint:
      'Kein Konto, kein Tracking. Deine Führungen und Einstellungen sind nur auf diesem Handy gespeichert.',
    privacyPolicy: 'Datenschutzerklärung',
    deleteAll: 'Alle Daten löschen',
    deleteTitle: 'Alle Daten löschen?',
    deleteMessage:
      'Deine Führungen, Spaziergänge, gespeicherten Orte und Einstellungen werden von diesem Handy gelöscht.',
    deleteFailed: 'Nicht alles konnte gelöscht werden. Bitte versuche es erneut.',
  },
  about: {
    title: 'Über die App',
    privacy:
      'Um Sehenswertes zu finden, sendet die App die ungefähre Kartenmitte und deine Suchbegriffe an unseren Server. Eine abgeschickte Suche wird an Wikipedia weitergegeben, außer unser Server kennt eine Stadt oder ein Wahrzeichen mit genau diesem Namen. Unser Server speichert nichts über dich. Die Karte stammt von Apple oder Google; dafür gilt deren Datenschutz.',
    credits: 'Datenquellen',
    openStreetMap: 'Orte und Adressen © OpenStreetMap-Mitwirkende, ODbL',
    wikipedia: 'Artikel von Wikipedia-Mitwirkenden, CC BY-SA 4.0',
    wikidata: 'Namen und Fakten, CC0',
    commons: 'Fotos, jeweils mit Urheber und Lizenz',
  },
};
