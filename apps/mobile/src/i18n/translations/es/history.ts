export const historyTexts = {
  history: {
    title: 'Historial',
    empty: 'Tus visitas aparecerán aquí.',
    emptyHint:
      'Elige un lugar en el mapa y pulsa Escuchar. Las historias guardadas también suenan sin conexión.',
    tours: 'Visitas',
    walks: 'Paseos',
    clearAll: 'Borrar todo',
    clearTitle: '¿Borrar el historial?',
    clearMessage: 'Se eliminarán de este teléfono todas las visitas, las preguntas y los paseos.',
    earlierVersion: 'Versión anterior',
    questionCount_zero: '{{count, number}} preguntas',
    questionCount_one: '{{count, number}} pregunta',
    questionCount_other: '{{count, number}} preguntas',
  },
};
