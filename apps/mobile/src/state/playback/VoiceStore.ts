import type { Language } from '@tour-guide/contracts';
import { createStore } from 'zustand/vanilla';
import type { SpeechService } from '../../services/SpeechService';

export class VoiceStore {
  /** Whether each language had a voice at its latest check. `false` is reading mode; absent is unchecked. */
  readonly store = createStore<Partial<Record<Language, boolean>>>(() => ({}));

  constructor(private readonly speechService: SpeechService) {}

  isVoiceMissing(language: Language): boolean {
    return this.store.getState()[language] === false;
  }

  /** Asks the speech engine each time, because the user can install a voice while the app runs. */
  async checkVoice(language: Language): Promise<boolean> {
    const hasVoice = await this.speechService.hasVoice(language);
    if (this.store.getState()[language] !== hasVoice) this.store.setState({ [language]: hasVoice });
    return hasVoice;
  }
}
