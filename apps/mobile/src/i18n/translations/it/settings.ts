export const settingsTexts = {
  settings: {
    title: 'Impostazioni',
    languageHint: 'Vale per le nuove storie. Le visite salvate mantengono la loro lingua.',
    narrationLength: 'Lunghezza della narrazione',
    lengths: { short: 'Breve', standard: 'Standard' },
    lengthHint: 'Quella breve è di circa 150 parole, quella standard di circa 300.',
    speechRate: 'Velocità predefinita della voce',
    units: 'Distanze',
    unitSystems: { metric: 'Chilometri', imperial: 'Miglia' },
    privacy: 'Privacy',
    privacyHint:
      'Nessun account e nessun tracciamento. Visite e impostazioni sono salvate solo su questo telefono.',
    privacyPolicy: 'Informativa sulla privacy',
    deleteAll: 'Elimina tutti i dati',
    deleteTitle: 'Eliminare tutti i dati?',
    deleteMessage: 'Visite, percorsi, luoghi salvati e impostazioni saranno eliminati da questo telefono.',
    deleteFailed: 'Impossibile eliminare tutto. Riprova.',
  },
  about: {
    title: 'Informazioni',
    privacy:
      'Per trovare i luoghi, l’app invia al nostro server il centro approssimativo della mappa e ciò che cerchi. Le ricerche che confermi vengono inoltrate a Wikipedia, a meno che il nostro server conosca una città o un luogo celebre con quel nome esatto. Il nostro server non conserva nulla su di te. La mappa è fornita da Apple o Google, secondo le loro norme sulla privacy.',
    credits: 'Crediti dei dati',
    openStreetMap: 'Luoghi e indirizzi © contributori di OpenStreetMap, ODbL',
    wikipedia: 'Articoli dei contributori di Wikipedia, CC BY-SA 4.0',
    wikidata: 'Nomi e dati, CC0',
    commons: 'Foto, ciascuna con autore e licenza',
  },
};
