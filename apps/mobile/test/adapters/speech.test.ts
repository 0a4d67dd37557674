import '../support/native/installNativeMocks';
import { Platform } from 'react-native';
import { createSpeechService } from '../../src/adapters/device/createSpeechService';
import { flushNativeEvents } from '../support/native/NativeModuleMock';
import { createVoice, nativeSpeech } from '../support/native/nativeSpeech';

function createService(userLanguageTags = ['en-US']) {
  return createSpeechService(() => userLanguageTags);
}

async function speakUtterance(overrides = {}, service = createService()) {
  const utterance = {
    text: 'Look up.',
    language: 'en',
    rate: 1,
    onDone: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  await service.hasVoice(utterance.language);
  service.speak(utterance);
  await flushNativeEvents();
  return { service, ...utterance };
}

describe('hasVoice', () => {
  test.each([
    ['zh', 'zh-CN', true],
    ['zh', 'zh-TW', true],
    ['zh', 'cmn-CN', true],
    ['zh', 'zh-HK', false],
    ['zh', 'zh-Hant-HK', false],
    ['zh', 'yue-HK', false],
    ['ko', 'kok-IN', false],
    ['pt', 'pt_PT', true],
    ['de', 'de', true],
  ])('for %s with only a %s voice is %s', async (language, voiceLanguage, expectedResult) => {
    nativeSpeech.voices = [createVoice(voiceLanguage)];

    expect(await createService().hasVoice(language)).toBe(expectedResult);
  });

  test('ignores a voice that sends the text to a server', async () => {
    nativeSpeech.voices = [createVoice('ja-JP', 'ja-jp-x-jab-network')];

    expect(await createService().hasVoice('ja')).toBe(false);
  });

  test('waits for a voice list that is empty at launch and full a second later', async () => {
    nativeSpeech.voices = [];
    const result = createService().hasVoice('en');

    await jest.advanceTimersByTimeAsync(1_000);
    nativeSpeech.voices = [createVoice('en-US')];
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await result).toBe(true);
  });

  test.each([
    ['hangs', () => new Promise(() => undefined)],
    ['throws', () => Promise.reject(new Error('Unable to get voices'))],
  ])('is false within 8 s when the engine %s', async (_behavior, getVoices) => {
    nativeSpeech.getVoices.mockImplementation(getVoices);
    const result = createService().hasVoice('en');

    await jest.advanceTimersByTimeAsync(8_000);

    expect(await result).toBe(false);
  });

  test('finds a voice that was installed after an earlier check', async () => {
    const service = createService();
    await service.hasVoice('ja');

    nativeSpeech.voices = [createVoice('ja-JP')];

    expect(await service.hasVoice('ja')).toBe(true);
  });

  test('notices an uninstalled voice after an utterance fails', async () => {
    const { service } = await speakUtterance({ language: 'fr' });

    nativeSpeech.voices = [createVoice('en-US')];
    nativeSpeech.cancelUtterance();
    await flushNativeEvents();

    expect(await service.hasVoice('fr')).toBe(false);
  });
});

describe('speak', () => {
  test.each([
    ['fr', ['en-CA'], 'fr-FR'],
    ['fr', ['en-US', 'fr-CA'], 'fr-CA'],
    ['fr', ['fr-BE'], 'fr-FR'],
    ['en', ['en-GB'], 'en-GB'],
  ])('speaks %s to a user of %j with a %s voice', async (language, userLanguageTags, expectedLanguage) => {
    await speakUtterance({ language }, createService(userLanguageTags));

    expect(nativeSpeech.utterances[0].spokenLanguage).toBe(expectedLanguage);
  });

  test("names a local voice on Android, and leaves the user's choice on iOS", async () => {
    const identifiers = ['en-us-x-iol-network', 'en-us-x-iob-local', 'en-US-language'];
    nativeSpeech.voices = identifiers.map((identifier) => createVoice('en-US', identifier));

    await speakUtterance();

    expect(nativeSpeech.utterances[0].voice).toBe(Platform.select({ android: 'en-us-x-iob-local' }));
  });

  test("converts the rate to the platform's scale", async () => {
    await speakUtterance({ rate: 1.25 });

    expect(nativeSpeech.utterances[0].rate).toBe(Platform.select({ ios: 1.08, android: 1.25 }));
  });

  test('reports the end of an utterance that outlasts the start timeout', async () => {
    const { onDone } = await speakUtterance();

    await jest.advanceTimersByTimeAsync(60_000);
    nativeSpeech.finishUtterance();
    await flushNativeEvents();

    expect(onDone).toHaveBeenCalledTimes(1);
  });

  test('reports nothing for a stopped utterance', async () => {
    const { service, onDone, onError } = await speakUtterance();

    service.stop();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onDone).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  test('reports one error when the engine does not start', async () => {
    nativeSpeech.isEngineWorking = false;
    const { onError } = await speakUtterance();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('reports an error when the engine cancels the utterance', async () => {
    const { onError } = await speakUtterance();

    nativeSpeech.cancelUtterance();
    await flushNativeEvents();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
