export const historyTexts = {
  history: {
    title: '历史记录',
    empty: '你的讲解会显示在这里。',
    emptyHint: '在地图上选择景点并点按“收听”。已保存的故事也可以离线播放。',
    tours: '讲解',
    walks: '步行路线',
    clearAll: '全部清除',
    clearTitle: '清除历史记录？',
    clearMessage: '所有讲解、问题和步行路线都将从这部手机中删除。',
    earlierVersion: '较早版本',
    questionCount_zero: '{{count, number}} 个问题',
    questionCount_one: '{{count, number}} 个问题',
    questionCount_other: '{{count, number}} 个问题',
  },
};
