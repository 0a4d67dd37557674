import { createSamplePlan, createSquareOutline } from '../../../dev/fixtures/walks';
import { flushPromises, launchWalkRuntime } from '../../support/launchWalkRuntime';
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
    const { emitFixAt, speechService, tourStore } = await startSampleWalk();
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

    await emitFixAt([160, 200]);
    await emitFixAt([160, 210]);
    await finishUtterance();

    expect(getStopStatuses()).toEqual(['pending', 'visited', 'pending']);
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

    expect(speechService.getCurrentText()).toBe('Gate is not downloaded.');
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
  test('plays stops reached during a narration after it, in arrival order', async () => {
    const { emitFixAt, finishUtterance, speechService } = await startSampleWalk();
    await emitFixAt([0, 200]);

    await emitFixAt([300, 800]);
    await emitFixAt([300, 200]);
    expect(speechService.getCurrentText()).toBe('About Gate.');

    await finishUtterance();
    expect(speechService.getCurrentText()).toBe('About Palace.');
    await finishUtterance();
    expect(speechService.getCurrentText()).toBe('About Tower.');
  });

  test('stays silent on arrival while a call has paused the narration', async () => {
    const { audioSessionService, emitFixAt, speechService, walkGuide } = await startSampleWalk();
    await emitFixAt([0, 200]);
    audioSessionService.emitPause();

    await emitFixAt([300, 200]);

    expect(speechService.getCurrentText()).toBeNull();
    expect(walkGuide.store.getState().queuedSightIds).toEqual([TOWER.id]);
  });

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

    expect(speechService.getCurrentText()).toBe('Next: Palace, 600 meters north.');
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

    expect(speechService.getCurrentText()).toBe('Next: Tower, 280 meters east.');
  });

  test('measures from the stop that played last when location is denied', async () => {
    const { finishUtterance, playStop, speechService } = await startSampleWalk({
      location: { permission: 'blocked' },
    });
    await playStop(GATE);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next: Tower, 300 meters east.');
  });

  test('names the following stop after a skip', async () => {
    const { skipStops, speechService } = await startSampleWalk();

    await skipStops(GATE);

    expect(speechService.getCurrentText()).toBe('Next: Tower.');
  });

  test('does not send the user back to a missed stop when the following one is nearer', async () => {
    const { emitFixAt, finishUtterance, speechService } = await startSampleWalk({
      plan: createSamplePlan([PALACE, TOWER, GATE]),
    });
    await emitFixAt([300, 200]);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next: Gate, 300 meters west.');
  });

  test('keeps to the planned order after a later stop is reached on the way', async () => {
    const { emitFixAt, finishUtterance, speechService } = await startSampleWalk();
    await emitFixAt([300, 200]);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe('Next: Gate, 300 meters west.');
  });

  test('releases the audio session between stops', async () => {
    const { audioSessionService, finishUtterance } = await startSampleWalk();

    await finishUtterance();

    expect(audioSessionService.getStatus()).toBe('inactive');
  });

  test.each([
    [false, 'The end.'],
    [true, 'The end, 200 meters south.'],
  ])('announces the end with isRoundTrip %s', async (isRoundTrip, expectedText) => {
    const { emitFixAt, finishUtterance, skipStops, speechService } = await startSampleWalk({
      plan: { isRoundTrip },
    });
    await skipStops(TOWER, PALACE);
    await emitFixAt([0, 200]);

    await finishUtterance();

    expect(speechService.getCurrentText()).toBe(expectedText);
  });
});

describe('progress', () => {
  test('stops speech on "end", and leaves a queued stop pending', async () => {
    const { emitFixAt, getStopStatuses, speechService, walkGuide } = await startSampleWalk();
    await emitFixAt([0, 200]);
    await emitFixAt([300, 200]);

    walkGuide.endWalk();
    await flushPromises();

    expect(speechService.getCurrentText()).toBeNull();
    expect(getStopStatuses()).toEqual(['visited', 'pending', 'pending']);
  });

  test('resumes at the first pending stop after a restart', async () => {
    const { emitFixAt, services, skipStops, speechService, walkId } = await startSampleWalk();
    await skipStops(GATE);
    await emitFixAt([300, 200]);

    const { walkGuide } = await launchWalkRuntime(services);
    await walkGuide.startWalk(walkId);
    await flushPromises();

    expect(speechService.utterances.at(-1).text).toBe('Next: Palace.');
  });

  test('forgets the last stop of a completed walk when all walks are deleted', async () => {
    const { finishUtterance, playStop, skipStops, walkGuide, walkStore } = await startSampleWalk();
    await skipStops(GATE, TOWER);
    await playStop(PALACE);
    await finishUtterance();

    walkStore.deleteAllWalks();

    expect(walkGuide.store.getState().currentSight).toBeNull();
  });

  test('starts a completed walk from its beginning', async () => {
    const { getStopStatuses, skipStops, walkGuide, walkId } = await startSampleWalk();
    await skipStops(GATE, TOWER, PALACE);

    await walkGuide.startWalk(walkId);

    expect(getStopStatuses()).toEqual(['pending', 'pending', 'pending']);
  });
});
