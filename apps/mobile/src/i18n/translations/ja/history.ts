export const historyTexts = {
  history: {
    title: '履歴',
    empty: '聴いたガイドがここに表示されます。',
    emptyHint: '地図で見どころを選び、「聴く」を押してください。保存した解説はオフラインでも再生できます。',
    tours: 'ガイド',
    walks: '散策',
    clearAll: 'すべて消去',
    clearTitle: '履歴を消去しますか？',
    clearMessage: 'すべてのガイド、質問、散策がこの端末から削除されます。',
    earlierVersion: '以前の解説',
    questionCount_zero: '質問{{count, number}}件',
    questionCount_one: '質問{{count, number}}件',
    questionCount_other: '質問{{count, number}}件',
  },
};
