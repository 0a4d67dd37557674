import { Platform } from 'react-native';
import { NativeModuleMock } from './NativeModuleMock';

const PHONE_LANGUAGE = 'en-US';
const ANDROID_MAX_TEXT_LENGTH = 4_000;

export function createVoice(language: string, identifier = `${language.toLowerCase()}-x-a-local`) {
  return { identifier, name: identifier, language, quality: 'Default' };
}

/** Imitates SpeechModule.swift and SpeechModule.kt of expo-speech. */
class NativeSpeech extends NativeModuleMock {
  voices = [];
  /** `spokenLanguage` is that of the voice which the engine chose. */
  utterances = [];
  queue = [];
  isEngineWorking = true;
  getVoices = jest.fn();

  reset() {
    this.voices = ['en-US', 'en-GB', 'fr-CA', 'fr-FR'].map((language) => createVoice(language));
    this.utterances = [];
    this.queue = [];
    this.isEngineWorking = true;
    this.getVoices.mockReset().mockImplementation(async () => this.voices);
  }

  async speak(id, text, { language, voice, rate }) {
    if (Platform.OS === 'android' && text.length > ANDROID_MAX_TEXT_LENGTH) {
      throw new Error('Speech input text is too long');
    }
    if (!this.isEngineWorking) {
      if (Platform.OS === 'android') this.sendEvent('Exponent.speakingError', { id });
      return;
    }

    const utterance = { id, text, voice, rate, spokenLanguage: this.getSpokenLanguage(language, voice) };
    this.utterances.push(utterance);
    if (this.queue.push(utterance) === 1) this.sendEvent('Exponent.speakingStarted', { id });
  }

  async stop() {
    const eventName = Platform.OS === 'ios' ? 'Exponent.speakingDone' : 'Exponent.speakingStopped';
    for (const { id } of this.queue.splice(0)) this.sendEvent(eventName, { id });
  }

  finishUtterance() {
    this.sendEvent('Exponent.speakingDone', { id: this.queue.shift().id });
    if (this.queue.length > 0) this.sendEvent('Exponent.speakingStarted', { id: this.queue[0].id });
  }

  /** SpeechModule.kt shuts its engine down, and never creates another. */
  destroyActivity() {
    this.isEngineWorking = false;
  }

  /** The engine drops the utterance without a `stop` call. */
  cancelUtterance() {
    this.sendEvent('Exponent.speakingStopped', { id: this.queue.shift().id });
  }

  private getSpokenLanguage(language, voiceIdentifier) {
    const voice = this.voices.find(({ identifier }) => identifier === voiceIdentifier);
    if (voice) return voice.language;
    return Platform.OS === 'android' && language.includes('-') ? PHONE_LANGUAGE : language;
  }
}

export const nativeSpeech = new NativeSpeech();
