export const playerTexts = {
  player: {
    play: 'Reproducir',
    pause: 'Pausar',
    stop: 'Detener la reproducción',
    skipBack: 'Retroceder 15 segundos',
    speed: 'Velocidad',
    rate: '{{rate, number}}×',
    progress: 'Progreso de la historia',
    nowPlaying: 'Reproduciendo',
    paused: 'En pausa',
    guidePaused: 'Tu guía está en pausa',
    speechFailed: 'La voz dejó de funcionar. Pulsa Reproducir para intentarlo de nuevo.',
    noVoice: 'No hay ninguna voz instalada para este idioma; solo modo lectura.',
    installVoiceIos:
      'Para añadir una voz, abre Ajustes › Accesibilidad › Lectura y voz (o Contenido leído) › Voces.',
    installVoiceAndroid:
      'Para añadir una voz, abre Ajustes › Accesibilidad › Salida de texto a voz e instala los datos de voz.',
  },
};
