export const settingsTexts = {
  settings: {
    title: 'Ajustes',
    languageHint: 'Se aplica a las historias nuevas. Las visitas guardadas conservan su idioma.',
    narrationLength: 'Duración de la narración',
    lengths: { short: 'Corta', standard: 'Estándar' },
    lengthHint: 'La corta tiene unas 150 palabras y la estándar, unas 300.',
    speechRate: 'Velocidad de voz predeterminada',
    units: 'Distancias',
    unitSystems: { metric: 'Kilómetros', imperial: 'Millas' },
    privacy: 'Privacidad',
    privacyHint: 'Sin cuenta y sin rastreo. Tus visitas y ajustes solo se guardan en este teléfono.',
    privacyPolicy: 'Política de privacidad',
    deleteAll: 'Eliminar todos los datos',
    deleteTitle: '¿Eliminar todos los datos?',
    deleteMessage: 'Se eliminarán de este teléfono tus visitas, paseos, lugares guardados y ajustes.',
    deleteFailed: 'No se pudo eliminar todo. Inténtalo de nuevo.',
  },
  about: {
    title: 'Acerca de',
    privacy:
      'Para encontrar lugares, la app envía a nuestro servidor el centro aproximado del mapa y lo que buscas. Las búsquedas que confirmas se reenvían a Wikipedia, salvo que nuestro servidor conozca una ciudad o un lugar emblemático con ese nombre exacto. Nuestro servidor no guarda nada sobre ti. El mapa es de Apple o Google y se rige por sus condiciones de privacidad.',
    credits: 'Créditos de los datos',
    openStreetMap: 'Lugares y direcciones © colaboradores de OpenStreetMap, ODbL',
    wikipedia: 'Artículos de los colaboradores de Wikipedia, CC BY-SA 4.0',
    wikidata: 'Nombres y datos, CC0',
    commons: 'Fotos, cada una con su autor y licencia',
  },
};
