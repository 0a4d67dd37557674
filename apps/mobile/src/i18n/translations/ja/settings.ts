export const settingsTexts = {
  settings: {
    title: '設定',
    languageHint: '新しい解説に適用されます。保存済みのガイドの言語は変わりません。',
    narrationLength: '解説の長さ',
    lengths: { short: '短め', standard: '標準' },
    lengthHint: '短めは約350文字、標準は約700文字です。',
    speechRate: '標準の読み上げ速度',
    units: '距離の単位',
    unitSystems: { metric: 'キロメートル', imperial: 'マイル' },
    privacy: 'プライバシー',
    privacyHint: 'アカウントも追跡もありません。ガイドと設定はこの端末にのみ保存されます。',
    privacyPolicy: 'プライバシーポリシー',
    deleteAll: 'すべてのデータを削除',
    deleteTitle: 'すべてのデータを削除しますか？',
    deleteMessage: 'ガイド、散策、保存済みの見どころ、設定がこの端末から削除されます。',
    deleteFailed: '一部を削除できませんでした。もう一度お試しください。',
  },
  about: {
    title: 'このアプリについて',
    privacy:
      '見どころを探すため、地図のおおよその中心と検索語を当アプリのサーバーに送信します。確定した検索は、名前が完全に一致する都市や名所がサーバーにある場合を除き、ウィキペディアに転送されます。サーバーにあなたの記録は残りません。地図はAppleまたはGoogleが提供し、各社のプライバシー規約が適用されます。',
    credits: 'データの提供元',
    openStreetMap: '見どころと住所 © OpenStreetMapの協力者、ODbL',
    wikipedia: 'ウィキペディアの執筆者による記事、CC BY-SA 4.0',
    wikidata: '名称と基本情報、CC0',
    commons: '写真（それぞれ作者とライセンスを表示）',
  },
};
