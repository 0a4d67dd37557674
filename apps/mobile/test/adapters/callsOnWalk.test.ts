import '../support/native/installNativeMocks';
import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SilentAudioSession } from '../../src/adapters/device/SilentAudioSession';
import { createOnboardedServices } from '../support/app/createOnboardedServices';
import { openHistoryItem, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { DOWNLOADED_WALK } from '../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../support/app/timers';
import { AT_GATE, AT_TOWER, finishAllSpeech, moveUser } from '../support/app/walkInteractions';
import { nativeAudio } from '../support/native/nativeAudio';

/** Runs the rendered app on the real audio session. The phone is locked, and the app is silent. */
async function startWalkAndLockPhone() {
  const fakeServices = await createOnboardedServices(DOWNLOADED_WALK);
  const services = await renderApp({ ...fakeServices, audioSessionService: new SilentAudioSession() });
  await openHistoryItem('Walk: Gate');
  await pressButton('Start walk');
  await finishAllSpeech(services);
  AppState.currentState = 'background';
  return services;
}

describe('a stop that is reached during a call', () => {
  async function arriveDuringCall() {
    const services = await startWalkAndLockPhone();
    nativeAudio.startCall();
    await moveUser(services, AT_GATE);
    await advanceTime(60_000);
    return services;
  }

  async function endCall() {
    await flushUpdates(() => nativeAudio.endCall());
    await advanceTime(2_000);
  }

  test('vibrates and stays unheard', async () => {
    const { speechService, systemService } = await arriveDuringCall();

    expect(systemService.calls.vibrationCount).toBe(1);
    expect(speechService.utterances).toMatchObject([{ text: 'Next stop: Gate.' }]);
    expect(screen.queryByText('Visited')).toBeNull();
  });

  test('plays after the call', async () => {
    const { speechService } = await arriveDuringCall();

    await endCall();

    expect(speechService.queue).toMatchObject([{ text: 'About Gate.' }]);
  });

  test('is dropped when the visitor has walked on', async () => {
    const services = await arriveDuringCall();
    await moveUser(services, [300, 200]);

    await endCall();

    expect(await finishAllSpeech(services)).toEqual(['Next stop: Tower, 300 metres to the east.']);
  });
});

test('the walk goes on after a call interrupts a narration on a locked phone', async () => {
  const services = await startWalkAndLockPhone();
  await moveUser(services, AT_GATE);
  await flushUpdates(() => nativeAudio.startCall());
  expect(services.speechService.getCurrentText()).toBeNull();

  await flushUpdates(() => nativeAudio.endCall());
  await moveUser(services, AT_TOWER);

  expect((await finishAllSpeech(services)).slice(0, 2)).toEqual(['About Gate.', 'About Tower.']);
});
