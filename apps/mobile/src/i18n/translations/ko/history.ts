export const historyTexts = {
  history: {
    title: '기록',
    empty: '들은 해설이 여기에 표시됩니다.',
    emptyHint: '지도에서 명소를 고르고 듣기를 누르세요. 저장된 이야기는 오프라인에서도 재생됩니다.',
    tours: '해설',
    walks: '산책',
    clearAll: '모두 지우기',
    clearTitle: '기록을 지울까요?',
    clearMessage: '모든 해설, 질문, 산책이 이 휴대폰에서 삭제됩니다.',
    earlierVersion: '이전 버전',
    questionCount_zero: '질문 {{count, number}}개',
    questionCount_one: '질문 {{count, number}}개',
    questionCount_other: '질문 {{count, number}}개',
  },
};
