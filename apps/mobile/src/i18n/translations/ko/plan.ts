export const planTexts = {
  plan: {
    title: '산책 계획',
    introduction:
      '휴대폰을 주머니에 넣어 두어도 도착하면 이야기가 재생됩니다. 산책은 지도의 중심에서 시작합니다.',
    duration: '시간',
    pace: '걸음 속도',
    paces: { normal: '보통', relaxed: '여유롭게' },
    route: '경로',
    roundTrip: '순환',
    oneWay: '편도',
    interests: '관심사(선택)',
    submit: '코스 만들기',
    planning: '만드는 중…',
    failures: {
      'too-few-sights': '걸어서 갈 수 있는 명소가 너무 적습니다. 시간을 늘리거나 지도를 이동하세요.',
      'too-few-matches': '관심사에 맞는 명소가 두 곳 미만입니다. 관심사를 더 고르거나 선택을 해제하세요.',
      'too-little-time': '이 시간으로는 두 곳을 둘러볼 수 없습니다. 시간을 늘리거나 지도를 이동하세요.',
    },
  },
  download: {
    start: '코스 다운로드',
    cancel: '다운로드 취소',
    progress: '다운로드됨: {{done, number}} / {{total, number}}',
    complete: '다운로드했습니다. 이 코스는 오프라인에서도 이용할 수 있습니다.',
    failed: '일부 이야기를 다운로드하지 못했습니다.',
    noVoiceTitle: '이 언어의 오프라인 음성이 없습니다',
    noVoiceMessage: '이야기를 읽을 수는 있지만 들을 수는 없습니다.',
    anyway: '그래도 다운로드',
    statuses: {
      missing: '다운로드 안 됨',
      queued: '대기 중…',
      downloading: '다운로드 중…',
      waiting: '서비스 혼잡으로 대기 중…',
      failed: '다운로드 실패',
      incomplete: '출처 또는 사진 없음',
    },
  },
};
