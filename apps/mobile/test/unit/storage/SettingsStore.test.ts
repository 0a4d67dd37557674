import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

test.each([
  [['fr-FR'], 'fr'],
  [['pt-BR'], 'pt'],
  [['zh-Hant-TW'], 'zh'],
  [['de-CH'], 'de'],
  [['NL_be'], 'nl'],
  [['ca-ES', 'es-ES'], 'es'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', async (languageTags, expected) => {
  const { settingsStore } = await startTourRuntime({ languageTags });

  expect(settingsStore.getSettings().language).toBe(expected);
});

test('changes survive a restart', async () => {
  const { settingsStore, storageService } = await startTourRuntime();
  settingsStore.updateSettings({ language: 'ja' });
  settingsStore.updateSettings({ speechRate: 1.25 });

  const restarted = await startTourRuntime({ storageService });

  expect(restarted.settingsStore.getSettings()).toMatchObject({ language: 'ja', speechRate: 1.25 });
});

test('a change after a failed read at launch keeps the other stored settings', async () => {
  const { settingsStore, storageService } = await startTourRuntime();
  settingsStore.updateSettings({ unitSystem: 'imperial' });
  const getAllKeys = jest.spyOn(storageService, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  const failedLaunch = await startTourRuntime({ storageService });
  getAllKeys.mockRestore();

  failedLaunch.settingsStore.updateSettings({ language: 'ko' });

  const restarted = await startTourRuntime({ storageService });
  expect(restarted.settingsStore.getSettings()).toMatchObject({ language: 'ko', unitSystem: 'imperial' });
});

test('a change applies although storage is full', async () => {
  const { settingsStore, storageService } = await startTourRuntime();
  storageService.setFull(true);

  settingsStore.updateSettings({ language: 'it' });
  await flushPromises();

  expect(settingsStore.getSettings().language).toBe('it');
});
