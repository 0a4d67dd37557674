export const historyTexts = {
  history: {
    title: 'Histórico',
    empty: 'As suas visitas aparecerão aqui.',
    emptyHint: 'Escolha um lugar no mapa e toque em Ouvir. As histórias salvas também tocam offline.',
    tours: 'Visitas',
    walks: 'Passeios',
    clearAll: 'Limpar tudo',
    clearTitle: 'Limpar o histórico?',
    clearMessage: 'Todas as visitas, perguntas e passeios serão apagados deste telefone.',
    earlierVersion: 'Versão anterior',
    // Intl.PluralRules selects the singular for 0, which speakers do not use.
    questionCount_zero: '{{count, number}} perguntas',
    questionCount_one: '{{count, number}} pergunta',
    questionCount_other: '{{count, number}} perguntas',
  },
};
