export const planTexts = {
  plan: {
    title: 'Planear paseo',
    introduction:
      'Cada historia suena cuando llegas, con el teléfono en el bolsillo. El paseo empieza en el centro del mapa.',
    duration: 'Tiempo',
    pace: 'Ritmo',
    paces: { normal: 'Normal', relaxed: 'Tranquilo' },
    route: 'Recorrido',
    roundTrip: 'Circular',
    oneWay: 'Solo ida',
    interests: 'Intereses (opcional)',
    submit: 'Planear mi paseo',
    planning: 'Planeando…',
    failures: {
      'too-few-sights': 'Hay muy pocos lugares al alcance para un paseo. Elige más tiempo o mueve el mapa.',
      'too-few-matches': 'Menos de dos lugares coinciden con tus intereses. Elige más intereses o ninguno.',
      'too-little-time': 'En este tiempo caben menos de dos paradas. Elige más tiempo o mueve el mapa.',
    },
  },
  download: {
    start: 'Descargar paseo',
    cancel: 'Cancelar descarga',
    progress: 'Descargadas: {{done, number}} de {{total, number}}',
    complete: 'Descargado. Este paseo funciona sin conexión.',
    failed: 'No se pudieron descargar algunas historias.',
    noVoiceTitle: 'No hay voz sin conexión para este idioma',
    noVoiceMessage: 'Podrás leer las historias, pero no escucharlas.',
    anyway: 'Descargar igualmente',
    statuses: {
      missing: 'Sin descargar',
      queued: 'En espera…',
      downloading: 'Descargando…',
      waiting: 'Servicio ocupado, esperando…',
      failed: 'Error de descarga',
      incomplete: 'Faltan las fuentes o la foto',
    },
  },
};
