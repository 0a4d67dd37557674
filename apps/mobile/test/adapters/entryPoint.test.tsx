import '../support/native/installNativeMocks';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { getSamplePlace } from '../../dev/fakes/samplePlaces';
import { nativeAudio } from '../support/native/nativeAudio';
import { nativeLocation } from '../support/native/nativeLocation';
import { nativeSpeech } from '../support/native/nativeSpeech';

// The test loads the whole app, which Jest must first transform when its cache is empty.
jest.setTimeout(300_000);

const GENERATION_DURATION_MS = 5_000;
const PANTHEON_REGION = { latitude: 41.899, longitude: 12.477, latitudeDelta: 0.01, longitudeDelta: 0.01 };

const RESPONSES = {
  '/places/nearby': { places: [getSamplePlace('Pantheon')], isPartial: false },
  '/places/details': { facts: [], sources: [], photo: null, outline: null, isPartial: false },
  '/generate': { text: 'Look up at the dome. It is open to the sky.' },
};

async function fetchMockResponse(url: string) {
  const { pathname } = new URL(url);
  if (pathname === '/generate') await new Promise((resolve) => setTimeout(resolve, GENERATION_DURATION_MS));
  return Response.json(RESPONSES[pathname]);
}

async function launchEntryPoint() {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.invalid';
  globalThis.fetch = fetchMockResponse;
  globalThis.expo.modules.ExponentConstants = { manifest: { extra: { hasGoogleMapsKey: true } } };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  const Root = getRootComponent();
  await render(<Root />);
  return Root;
}

test('the production entry point leads from a marker to spoken narration', async () => {
  const user = userEvent.setup();
  nativeLocation.permission.status = 'undetermined';
  nativeLocation.emitLocation({ latitude: 41.899, longitude: 12.477, accuracy: 10 });
  await launchEntryPoint();
  await user.press(await screen.findByRole('button', { name: 'Continue' }));
  await user.press(await screen.findByRole('button', { name: 'Allow' }));
  const map = await screen.findByTestId('sight-map');
  await fireEvent(map, 'mapReady');
  await fireEvent(map, 'regionChangeComplete', { nativeEvent: { region: PANTHEON_REGION } });

  await fireEvent(await screen.findByLabelText('Pantheon'), 'press', { timeStamp: 0 });
  await user.press(await screen.findByRole('button', { name: 'Listen' }));
  expect(await screen.findByText('Preparing your story…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(GENERATION_DURATION_MS));
  expect(await screen.findByText('Look up at the dome.')).toBeOnTheScreen();
  expect(nativeSpeech.queue).toMatchObject([{ text: 'Look up at the dome.', spokenLanguage: 'en-US' }]);
  expect(nativeAudio.players).toMatchObject([{ paused: false, lockScreenTitle: 'Pantheon' }]);

  await act(() => nativeSpeech.finishUtterance());
  expect(nativeSpeech.queue).toMatchObject([{ text: 'It is open to the sky.' }]);
});

test('speech works again when Android has destroyed the activity and kept the process', async () => {
  // A reload creates the native modules again.
  globalThis.expo.reloadAppAsync = jest.fn(() => nativeSpeech.reset());
  const Root = await launchEntryPoint();
  await screen.unmount();
  if (Platform.OS === 'android') nativeSpeech.destroyActivity();

  await render(<Root />);

  expect(nativeSpeech.isEngineWorking).toBe(true);
});
