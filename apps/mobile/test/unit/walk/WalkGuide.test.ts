import { createSquareOutline } from '../../../dev/fixtures/walks';
import { flushPromises } from '../../support/flushPromises';
import { finishSpeech } from '../../support/startPlayback';
import { GATE, PALACE, startSampleWalk, TOWER } from '../../support/startSampleWalk';

describe('arrival', () => {
  test('vibrates and plays the narration, offline too', async () => {
    const { emitFixAt, networkService, speechService, systemService } = await startSampleWalk();
    networkService.setOnline(false);

    await emitFixAt([0, 175]);

    expect(systemService.calls.vibrationCount).toBe(1);
    expect(speechService.getCurrentText()).toBe('About Gate.');
  });

  test('plays once when the position jitters around the radius', async () => {
    const { emitFixAt, finishUtterance, speechService } = await startSampleWalk();
    await emitFixAt([0, 171]);
    await finishUtterance();

    for (const metersNorth of [168, 172, 165, 174]) await emitFixAt([0, metersNorth]);

    expect(speechService.utterances.filter(({ text }) => text === 'About Gate.')).toHaveLength(1);
  });

  test('ignores a fix that jumps 200 m with poor accuracy', async () => {
    const { emitFixAt, getStopStatuses } = await startSampleWalk();
    await emitFixAt([0, 0]);

    await emitFixAt([0, 200], 120);

    expect(getStopStatuses()).toEqual(['pending', 'pending', 'pending']);
  });

  test('plays at the edge of a palace, 150 m from its center', async () => {
    const { emitFixAt, skipStops, speechService, tourStore } = await startSampleWalk();
    await skipStops(GATE, TOWER);
    tourStore.updateTour('tour-Palace', (tour) => ({
      ...tour,
      outline: createSquareOutline([300, 800], 145),
    }));

    await emitFixAt([300, 650]);

    expect(speechService.getCurrentText()).toBe('About Palace.');
  });

  test('plays only the nearer of two neighboring buildings', async () => {
    const { emitFixAt, finishUtterance, getStopStatuses, tourStore } = await startSampleWalk();
    tourStore.updateTour('tour-Gate', (tour) => ({ ...tour, outline: createSquareOutline([0, 200], 135) }));
    tourStore.updateTour('tour-Tower', (tour) => ({
      ...tour,
      outline: createSquareOutline([300, 200], 135),
    }));

    await emitFixAt([140, 200]);
    await emitFixAt([140, 210]);
    await finishUtterance();

    expect(getStopStatuses()).toEqual(['visited', 'pending', 'pending']);
  });

  test('plays a stop that is passed at 28 m inside the grounds of an earlier one', async () => {
    const { emitFixAt, finishUtterance, speechService, tourStore } = await startSampleWalk();
    tourStore.updateTour('tour-Gate', (tour) => ({ ...tour, outline: createSquareOutline([0, 200], 400) }));
    await emitFixAt([0, 200]);
    await finishUtterance();

    await emitFixAt([300, 228]);

    expect(speechService.getCurrentText()).toBe('About Tower.');
  });

  test('plays a partly heard tour from its beginning', async () => {
    const { emitFixAt, progressStore, speechService, tourStore } = await startSampleWalk();
    tourStore.updateTour('tour-Gate', (tour) => ({ ...tour, narration: 'Look up. Then look down.' }));
    progressStore.updateProgress('tour-Gate', { lastPlayedPositionChar: 9 });

    await emitFixAt([0, 200]);

    expect(speechService.getCurrentText()).toBe('Look up.');
  });

  test('announces a deleted tour as not downloaded, and requests nothing', async () => {
    const { emitFixAt, narrationService, speechService, tourStore } = await startSampleWalk();
    tourStore.deleteTour('tour-Gate');

    await emitFixAt([0, 200]);
    finishSpeech(speechService);

    expect(speechService.utterances.at(-1).text).toBe("Its story isn't downloaded.");
    expect(narrationService.requests).toEqual([]);
  });

  test('vibrates and offers each stop for reading when the language has no voice', async () => {
    const { emitFixAt, speechService, systemService, walkGuide } = await startSampleWalk();
    speechService.setVoiceLanguages([]);

    await emitFixAt([0, 200]);
    await emitFixAt([300, 200]);
    await emitFixAt([300, 800]);

    expect(systemService.calls.vibrationCount).toBe(3);
    expect(walkGuide.store.getState()).toMatchObject({ walkId: null, currentSight: PALACE });
  });
});

describe('queue', () => {
  test('plays the next arrival after a speech error', async () => {
    const { emitFixAt, speechService } = await startSampleWalk();
    await emitFixAt([0, 200]);
    speechService.failUtterance();

    await emitFixAt([300, 200]);

    expect(speechService.getCurrentText()).toBe('About Tower.');
  });

  test('drops a queued stop that is skipped', async () => {
    const { emitFixAt, finishUtterance, skipStops, speechService } = await startSampleWalk();
    await emitFixAt([0, 200]);
    await emitFixAt([300, 200]);

    await skipStops(TOWER);
    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next stop: Palace, 600 metres to the north.');
  });

  test('replaces the narration on "play now"', async () => {
    const { emitFixAt, playStop, speechService } = await startSampleWalk();
    await emitFixAt([0, 200]);

    await playStop(TOWER);

    expect(speechService.getCurrentText()).toBe('About Tower.');
  });
});

describe('announcements', () => {
  test('names the next stop after a narration, measured from the last accurate fix', async () => {
    const { emitFixAt, finishUtterance, speechService } = await startSampleWalk();
    await emitFixAt([20, 200]);
    await emitFixAt([900, 900], 300);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next stop: Tower, 280 metres to the east.');
  });

  test('measures from the stop that played last when location is denied', async () => {
    const { finishUtterance, playStop, speechService } = await startSampleWalk({
      location: { permission: 'blocked' },
    });
    await playStop(GATE);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next stop: Tower, 300 metres to the east.');
  });

  test('names the following stop after a skip', async () => {
    const { skipStops, speechService } = await startSampleWalk();

    await skipStops(GATE);

    expect(speechService.getCurrentText()).toBe('Next stop: Tower.');
  });

  test('releases the audio session between stops', async () => {
    const { audioSessionService, finishUtterance } = await startSampleWalk();

    await finishUtterance();

    expect(audioSessionService.getStatus()).toBe('inactive');
  });

  test.each([
    [false, 'That was the last stop.'],
    [true, 'Your starting point is 200 metres to the south.'],
  ])('announces the end with isRoundTrip %s', async (isRoundTrip, expectedText) => {
    const { emitFixAt, finishUtterance, skipStops, speechService } = await startSampleWalk({
      plan: { isRoundTrip },
    });
    await skipStops(TOWER, PALACE);
    await emitFixAt([0, 200]);

    await finishUtterance();
    finishSpeech(speechService);

    expect(speechService.utterances.at(-1).text).toBe(expectedText);
  });
});

describe('progress', () => {
  test('stops speech on "end", and leaves unfinished stops pending', async () => {
    const { emitFixAt, getStopStatuses, speechService, walkGuide, walkId } = await startSampleWalk();
    await emitFixAt([0, 200]);
    await emitFixAt([300, 200]);

    walkGuide.endWalk(walkId);
    await flushPromises();

    expect(speechService.getCurrentText()).toBeNull();
    expect(getStopStatuses()).toEqual(['pending', 'pending', 'pending']);
  });

  test('counts a stop as visited when its narration ends far from it', async () => {
    const { emitFixAt, finishUtterance, getStopStatuses } = await startSampleWalk();
    await emitFixAt([0, 200]);
    await emitFixAt([200, 200]);

    await finishUtterance();

    expect(getStopStatuses()).toEqual(['visited', 'pending', 'pending']);
  });

  test('without location, skips the stop whose narration "play now" replaces', async () => {
    const { finishUtterance, getStopStatuses, playStop } = await startSampleWalk({
      location: { permission: 'blocked' },
    });
    await playStop(GATE);

    await playStop(TOWER);
    await finishUtterance();

    expect(getStopStatuses()).toEqual(['skipped', 'visited', 'pending']);
  });

  test('forgets the last stop of a completed walk when all walks are deleted', async () => {
    const { emitFixAt, finishUtterance, skipStops, walkGuide, walkStore } = await startSampleWalk();
    await skipStops(GATE, TOWER);
    await emitFixAt([300, 800]);
    await finishUtterance();

    walkStore.clearWalks();

    expect(walkGuide.store.getState().currentSight).toBeNull();
  });

  test('starts a completed walk from its beginning', async () => {
    const { getStopStatuses, skipStops, walkGuide, walkId } = await startSampleWalk();
    await skipStops(GATE, TOWER, PALACE);

    await walkGuide.startWalk(walkId);

    expect(getStopStatuses()).toEqual(['pending', 'pending', 'pending']);
  });
});
