import '../support/native/installNativeMocks';
import { Alert, Linking, Platform, Share } from 'react-native';
import { getSamplePlace } from '../../dev/fakes/samplePlaces';
import { createSystemService } from '../../src/adapters/device/createSystemService';
import { flushPromises } from '../support/flushPromises';
import { nativeKeepAwake } from '../support/native/nativeKeepAwake';

const service = createSystemService();

test("lists the user's language tags", () => {
  expect(service.getLanguageTags()).toEqual(['en-US']);
});

test('keeps the screen on until it is released', async () => {
  const releaseScreen = service.keepScreenOn();
  await flushPromises();
  expect(nativeKeepAwake.isActive()).toBe(true);

  releaseScreen();
  await flushPromises();

  expect(nativeKeepAwake.isActive()).toBe(false);
});

test('shares the message, with the title as its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await service.shareText({ title: 'Pantheon', message: 'Look up.' });

  expect(share).toHaveBeenCalledWith({ title: 'Pantheon', message: 'Look up.' }, { subject: 'Pantheon' });
});

test("opens walking directions in the platform's maps app", async () => {
  await service.openDirections(getSamplePlace('Pantheon'));

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.898600,12.476900&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.898600,12.476900&travelmode=walking',
    }),
  );
});

describe('confirmAction', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockReturnValue();
    const result = service.confirmAction({
      title: 'Delete all data?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { result, buttons, options };
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (label, expectedResult) => {
    const { result, buttons } = openDialog();

    buttons.find(({ text }) => text === label).onPress();

    expect(await result).toBe(expectedResult);
  });

  test("resolves to false after Android's back button", async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    expect(await result).toBe(false);
  });
});
