export const playerTexts = {
  player: {
    play: '재생',
    pause: '일시 정지',
    stop: '재생 종료',
    skipBack: '15초 뒤로',
    speed: '속도',
    rate: '{{rate, number}}×',
    progress: '이야기 진행률',
    nowPlaying: '재생 중',
    paused: '일시 정지됨',
    guidePaused: '가이드 일시 정지됨',
    speechFailed: '음성이 중단되었습니다. 재생을 눌러 다시 시도하세요.',
    noVoice: '이 언어의 음성이 설치되어 있지 않아 읽기 모드만 제공됩니다.',
    installVoiceIos:
      '음성을 추가하려면 설정 › 손쉬운 사용 › 읽기 및 말하기(또는 콘텐츠 말하기) › 음성을 여세요.',
    installVoiceAndroid:
      '음성을 추가하려면 설정 › 접근성 › 텍스트 음성 변환 출력에서 음성 데이터를 설치하세요.',
  },
};
