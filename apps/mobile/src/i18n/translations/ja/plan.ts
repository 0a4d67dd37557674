export const planTexts = {
  plan: {
    title: '散策を計画',
    introduction:
      'スマートフォンはポケットに入れたまま、到着すると解説が流れます。散策は地図の中心から始まります。',
    duration: '時間',
    pace: 'ペース',
    paces: { normal: 'ふつう', relaxed: 'ゆっくり' },
    route: 'ルート',
    roundTrip: '周回',
    oneWay: '片道',
    interests: '興味（任意）',
    submit: 'コースを作成',
    planning: '作成中…',
    failures: {
      'too-few-sights': '歩いて行ける見どころが足りません。時間を延ばすか、地図を移動してください。',
      'too-few-matches': '興味に合う見どころが2か所未満です。興味を増やすか、選択を外してください。',
      'too-little-time': 'この時間では2か所を回れません。時間を延ばすか、地図を移動してください。',
    },
  },
  download: {
    start: 'コースをダウンロード',
    cancel: 'ダウンロードを中止',
    progress: 'ダウンロード済み：{{done, number}} / {{total, number}}',
    complete: 'ダウンロードしました。このコースはオフラインで使えます。',
    failed: '一部の解説をダウンロードできませんでした。',
    noVoiceTitle: 'この言語のオフライン音声がありません',
    noVoiceMessage: '解説は読めますが、読み上げられません。',
    anyway: 'このままダウンロード',
    statuses: {
      missing: '未ダウンロード',
      queued: '待機中…',
      downloading: 'ダウンロード中…',
      waiting: '混雑のため待機中…',
      failed: 'ダウンロード失敗',
      incomplete: '出典または写真がありません',
    },
  },
};
