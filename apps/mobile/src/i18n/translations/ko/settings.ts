export const settingsTexts = {
  settings: {
    title: '설정',
    languageHint: '새 이야기에 적용됩니다. 저장된 해설의 언어는 그대로 유지됩니다.',
    narrationLength: '해설 길이',
    lengths: { short: '짧게', standard: '표준' },
    lengthHint: '‘짧게’는 약 400자, ‘표준’은 약 800자입니다.',
    speechRate: '기본 말하기 속도',
    units: '거리 단위',
    unitSystems: { metric: '킬로미터', imperial: '마일' },
    privacy: '개인정보 보호',
    privacyHint: '계정도 추적도 없습니다. 해설과 설정은 이 휴대폰에만 저장됩니다.',
    privacyPolicy: '개인정보 처리방침',
    deleteAll: '모든 데이터 삭제',
    deleteTitle: '모든 데이터를 삭제할까요?',
    deleteMessage: '해설, 산책, 저장된 명소, 설정이 이 휴대폰에서 삭제됩니다.',
    deleteFailed: '일부를 삭제하지 못했습니다. 다시 시도해 주세요.',
  },
  about: {
    title: '앱 정보',
    privacy:
      '명소를 찾기 위해 지도의 대략적인 중심과 검색어를 저희 서버로 보냅니다. 검색을 실행하면, 이름이 정확히 일치하는 도시나 주요 명소가 서버에 있는 경우를 제외하고 검색어가 위키백과로 전달됩니다. 서버에는 사용자에 관한 기록이 남지 않습니다. 지도는 Apple 또는 Google이 제공하며 각 회사의 개인정보 처리방침이 적용됩니다.',
    credits: '데이터 출처',
    openStreetMap: '명소와 주소 © OpenStreetMap 기여자, ODbL',
    wikipedia: '위키백과 기여자의 문서, CC BY-SA 4.0',
    wikidata: '이름과 정보, CC0',
    commons: '사진(각각 저작자와 라이선스 표시)',
  },
};
