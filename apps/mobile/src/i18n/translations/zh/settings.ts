export const settingsTexts = {
  settings: {
    title: '设置',
    languageHint: '适用于新故事。已保存的讲解保持原有语言。',
    narrationLength: '讲解长度',
    lengths: { short: '简短', standard: '标准' },
    lengthHint: '简短约 250 字，标准约 500 字。',
    speechRate: '默认语速',
    units: '距离单位',
    unitSystems: { metric: '公里', imperial: '英里' },
    privacy: '隐私',
    privacyHint: '无需账号，没有跟踪。你的讲解和设置只保存在这部手机上。',
    privacyPolicy: '隐私政策',
    deleteAll: '删除所有数据',
    deleteTitle: '删除所有数据？',
    deleteMessage: '你的讲解、步行路线、已保存的景点和设置都将从这部手机中删除。',
    deleteFailed: '未能全部删除，请重试。',
  },
  about: {
    title: '关于',
    privacy:
      '为了查找景点，应用会将地图的大致中心和你的搜索内容发送到我们的服务器。你提交的搜索会转交给维基百科，除非我们的服务器上有名称完全一致的城市或地标。我们的服务器不保留任何关于你的记录。地图由 Apple 或 Google 提供，适用其隐私条款。',
    credits: '数据来源',
    openStreetMap: '景点和地址 © OpenStreetMap 贡献者，ODbL',
    wikipedia: '条目由维基百科贡献者撰写，CC BY-SA 4.0',
    wikidata: '名称和信息，CC0',
    commons: '照片，均注明作者和许可协议',
  },
};
