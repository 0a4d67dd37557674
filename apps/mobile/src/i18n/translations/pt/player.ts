export const playerTexts = {
  player: {
    play: 'Reproduzir',
    pause: 'Pausar',
    stop: 'Parar a reprodução',
    skipBack: 'Voltar 15 segundos',
    speed: 'Velocidade',
    rate: '{{rate, number}}×',
    progress: 'Progresso da história',
    nowPlaying: 'Reproduzindo',
    paused: 'Em pausa',
    guidePaused: 'O seu guia está em pausa',
    speechFailed: 'A voz parou de funcionar. Toque em Reproduzir para tentar de novo.',
    noVoice: 'Nenhuma voz instalada para este idioma; apenas modo de leitura.',
    installVoiceIos:
      'Para adicionar uma voz, abra Ajustes › Acessibilidade › Leitura e Fala (ou Conteúdo Falado) › Vozes.',
    installVoiceAndroid:
      'Para adicionar uma voz, abra Configurações › Acessibilidade › Conversão de texto em voz e instale os dados de voz.',
  },
};
