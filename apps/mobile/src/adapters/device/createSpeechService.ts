import type { Language } from '@tour-guide/contracts';
import { delay } from 'es-toolkit/promise/delay';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechRate } from '../../domain/settings';
import type { SpeechService, Utterance } from '../../services/SpeechService';
import { selectVoice } from './selectVoice';

const VOICE_LIST_ATTEMPT_COUNT = 3;
const VOICE_LIST_RETRY_DELAY_MS = 1_000;
const VOICE_LIST_TIMEOUT_MS = 2_000;
const START_TIMEOUT_MS = 10_000;

/** iOS scales the rate non-linearly, so that 1.25 there is much more than a quarter faster. */
const IOS_RATES: Record<SpeechRate, number> = { 0.75: 0.85, 1: 1, 1.25: 1.08 };

export function createSpeechService(getLanguageTags: () => string[]): SpeechService {
  const selectedVoices = new Map<Language, Speech.Voice>();
  let currentUtterance: Utterance | null = null;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  // Android starts its speech engine on the first call, which would otherwise delay the first narration.
  void requestVoices();

  function clearUtterance(): void {
    currentUtterance = null;
    clearTimeout(startTimer);
  }

  function stopSpeech(): void {
    clearUtterance();
    void Speech.stop();
  }

  function handleStart(utterance: Utterance): void {
    if (utterance === currentUtterance) clearTimeout(startTimer);
  }

  function handleDone(utterance: Utterance): void {
    if (utterance !== currentUtterance) return;
    clearUtterance();
    utterance.onDone();
  }

  function handleFailure(utterance: Utterance): void {
    if (utterance !== currentUtterance) return;
    stopSpeech();
    // The user may have uninstalled the voice.
    selectedVoices.delete(utterance.language);
    utterance.onError();
  }

  function speakUtterance(utterance: Utterance): void {
    const voice = selectedVoices.get(utterance.language);
    if (!voice) throw new Error(`hasVoice("${utterance.language}") must resolve to true before speak()`);

    clearUtterance();
    currentUtterance = utterance;
    // iOS never reports an error, so a missing start event is the only sign of one.
    startTimer = setTimeout(() => handleFailure(utterance), START_TIMEOUT_MS);
    Speech.speak(utterance.text, {
      ...getVoiceOptions(utterance, voice),
      onStart: () => handleStart(utterance),
      onDone: () => handleDone(utterance),
      onStopped: () => handleFailure(utterance),
      onError: () => handleFailure(utterance),
    });
  }

  return {
    async hasVoice(language) {
      if (selectedVoices.has(language)) return true;
      const voice = selectVoice(await loadVoices(), language, getLanguageTags());
      if (voice) selectedVoices.set(language, voice);
      return voice !== undefined;
    },
    speak: speakUtterance,
    stop: stopSpeech,
  };
}

function getVoiceOptions({ language, rate }: Utterance, voice: Speech.Voice): Speech.SpeechOptions {
  // Given only a tag, iOS uses the voice that the user chose for it in system settings.
  if (Platform.OS === 'ios') return { language: voice.language, rate: IOS_RATES[rate] };
  // Given a regional tag such as fr-FR, Android speaks in the phone's default language.
  return { language, voice: voice.identifier, rate };
}

/** Retries, because the list can be empty while the engine starts. */
async function loadVoices(): Promise<Speech.Voice[]> {
  let voices = await requestVoices();
  for (let attempt = 1; voices.length === 0 && attempt < VOICE_LIST_ATTEMPT_COUNT; attempt += 1) {
    await delay(VOICE_LIST_RETRY_DELAY_MS);
    voices = await requestVoices();
  }
  return voices;
}

/** Resolves to an empty list when the engine hangs or throws. */
function requestVoices(): Promise<Speech.Voice[]> {
  return withTimeout(Speech.getAvailableVoicesAsync, VOICE_LIST_TIMEOUT_MS).catch(() => []);
}
