export const planTexts = {
  plan: {
    title: 'Criar passeio',
    introduction:
      'Cada história toca quando você chega, com o telefone no bolso. O passeio começa no centro do mapa.',
    duration: 'Tempo',
    pace: 'Ritmo',
    paces: { normal: 'Normal', relaxed: 'Tranquilo' },
    route: 'Percurso',
    roundTrip: 'Circular',
    oneWay: 'Só ida',
    interests: 'Interesses (opcional)',
    submit: 'Criar o meu passeio',
    planning: 'Criando…',
    failures: {
      'too-few-sights': 'Há poucos lugares ao alcance para um passeio. Escolha mais tempo ou mova o mapa.',
      'too-few-matches':
        'Menos de dois lugares correspondem aos seus interesses. Escolha mais interesses ou nenhum.',
      'too-little-time': 'Cabem menos de duas paradas neste tempo. Escolha mais tempo ou mova o mapa.',
    },
  },
  download: {
    start: 'Baixar passeio',
    cancel: 'Cancelar download',
    progress: 'Baixadas: {{done, number}} de {{total, number}}',
    complete: 'Baixado. Este passeio funciona offline.',
    unsaved: 'Ainda não foi salvo neste telefone.',
    failed: 'Não foi possível baixar algumas histórias.',
    noVoiceTitle: 'Nenhuma voz offline para este idioma',
    noVoiceMessage: 'Você poderá ler as histórias, mas não ouvi-las.',
    anyway: 'Baixar mesmo assim',
    statuses: {
      missing: 'Não baixada',
      queued: 'Aguardando…',
      downloading: 'Baixando…',
      waiting: 'Serviço ocupado, aguardando…',
      failed: 'Falha no download',
      incomplete: 'Faltam as fontes ou a foto',
    },
  },
};
