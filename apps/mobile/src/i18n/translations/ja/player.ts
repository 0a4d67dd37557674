export const playerTexts = {
  player: {
    play: '再生',
    pause: '一時停止',
    stop: '再生を終了',
    skipBack: '15秒戻る',
    speed: '速度',
    rate: '{{rate, number}}×',
    progress: '解説の進み具合',
    nowPlaying: '再生中',
    paused: '一時停止中',
    guidePaused: 'ガイドは一時停止中',
    speechFailed: '音声が止まりました。「再生」を押してもう一度お試しください。',
    noVoice: 'この言語の音声がインストールされていないため、文章のみ表示します。',
    installVoiceIos:
      '音声は「設定 › アクセシビリティ › リーダーと読み上げ（または読み上げコンテンツ）› 声」で追加できます。',
    installVoiceAndroid:
      '「設定 › ユーザー補助 › テキスト読み上げの設定」で音声データをインストールしてください。',
  },
};
