export const settingsTexts = {
  settings: {
    title: 'Ajustes',
    languageHint: 'Vale para as novas histórias. As visitas salvas mantêm o idioma.',
    narrationLength: 'Duração da narração',
    lengths: { short: 'Curta', standard: 'Padrão' },
    lengthHint: 'A curta tem cerca de 150 palavras e a padrão, cerca de 300.',
    speechRate: 'Velocidade padrão da voz',
    units: 'Distâncias',
    unitSystems: { metric: 'Quilômetros', imperial: 'Milhas' },
    privacy: 'Privacidade',
    privacyHint: 'Sem conta e sem rastreamento. As suas visitas e ajustes ficam apenas neste telefone.',
    privacyPolicy: 'Política de privacidade',
    deleteAll: 'Apagar todos os dados',
    deleteTitle: 'Apagar todos os dados?',
    deleteMessage: 'As suas visitas, passeios, lugares salvos e ajustes serão apagados deste telefone.',
    deleteFailed: 'Não foi possível apagar tudo. Tente de novo.',
  },
  about: {
    title: 'Sobre',
    privacy:
      'Para encontrar lugares, o app envia ao nosso servidor o centro aproximado do mapa e o que você pesquisa. As pesquisas que você confirma são encaminhadas à Wikipédia, a menos que o nosso servidor conheça uma cidade ou um lugar famoso com esse nome exato. O nosso servidor não guarda nada sobre você. O mapa é da Apple ou do Google e segue os termos de privacidade dessas empresas.',
    credits: 'Créditos dos dados',
    openStreetMap: 'Lugares e endereços © colaboradores do OpenStreetMap, ODbL',
    wikipedia: 'Artigos dos colaboradores da Wikipédia, CC BY-SA 4.0',
    wikidata: 'Nomes e dados, CC0',
    commons: 'Fotos, cada uma com autor e licença',
  },
};
