export const playerTexts = {
  player: {
    play: '播放',
    pause: '暂停',
    stop: '停止播放',
    skipBack: '后退 15 秒',
    speed: '语速',
    rate: '{{rate, number}}×',
    progress: '故事进度',
    nowPlaying: '正在播放',
    paused: '已暂停',
    guidePaused: '导览已暂停',
    speechFailed: '语音已中断。请点按“播放”重试。',
    noVoice: '未安装此语言的语音，仅可阅读。',
    installVoiceIos: '如需添加语音，请打开“设置 › 辅助功能 › 阅读与朗读（或朗读内容）› 声音”。',
    installVoiceAndroid: '如需添加语音，请打开“设置 › 无障碍 › 文字转语音输出”并安装语音数据。',
  },
};
