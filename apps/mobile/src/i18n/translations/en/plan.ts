export const planTexts = {
  plan: {
    title: 'Plan a walk',
    introduction:
      'Each story plays when you arrive, with your phone in your pocket. The walk starts at the centre of the map.',
    duration: 'Time',
    pace: 'Pace',
    paces: { normal: 'Normal', relaxed: 'Relaxed' },
    route: 'Route',
    roundTrip: 'Round trip',
    oneWay: 'One way',
    interests: 'Interests (optional)',
    submit: 'Plan my walk',
    planning: 'Planning…',
    failures: {
      'too-few-sights': 'There are too few sights within reach for a walk. Allow more time, or move the map.',
      'too-few-matches': 'Fewer than two sights match your interests. Choose more interests, or none.',
      'too-little-time': 'Fewer than two stops fit into this time. Allow more time, or move the map.',
    },
  },
  download: {
    start: 'Download walk',
    cancel: 'Cancel download',
    progress: 'Downloaded: {{done, number}} of {{total, number}}',
    complete: 'Downloaded. This walk works offline.',
    failed: "Some stories couldn't be downloaded.",
    noVoiceTitle: 'No offline voice for this language',
    noVoiceMessage: "You can read the stories, but they won't be spoken.",
    anyway: 'Download anyway',
    statuses: {
      missing: 'Not downloaded',
      queued: 'Waiting…',
      downloading: 'Downloading…',
      waiting: 'Service busy, waiting…',
      failed: 'Download failed',
      incomplete: 'Sources or photo missing',
    },
  },
};
