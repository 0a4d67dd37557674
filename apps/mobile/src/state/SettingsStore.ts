import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectDefaultLanguage } from '../domain/selectDefaultLanguage';
import { createDefaultSettings, type Settings, settingsSchema } from '../domain/settings';
import type { RecordFormat, RecordStorage } from './storage/RecordStorage';

const SETTINGS_FORMAT: RecordFormat<Settings> = { name: 'settings', version: 1, schema: settingsSchema };
const SETTINGS_ID = 'current';

export class SettingsStore {
  readonly store: StoreApi<Settings>;

  private changesSinceLaunch: Partial<Settings> = {};

  constructor(
    private readonly recordStorage: RecordStorage,
    deviceLanguageTags: readonly string[],
  ) {
    this.store = createStore(() => createDefaultSettings(selectDefaultLanguage(deviceLanguageTags)));
  }

  async loadSettings(): Promise<void> {
    const storedSettings = (await this.recordStorage.readRecords(SETTINGS_FORMAT)).at(0);
    if (storedSettings) this.store.setState(storedSettings);
  }

  getSettings(): Settings {
    return this.store.getState();
  }

  updateSettings(changes: Partial<Settings>): void {
    this.changesSinceLaunch = { ...this.changesSinceLaunch, ...changes };
    this.recordStorage.mergeRecord(SETTINGS_FORMAT, SETTINGS_ID, (storedSettings) => ({
      ...(storedSettings ?? this.getSettings()),
      ...this.changesSinceLaunch,
    }));
    this.store.setState(changes);
  }

  /** Returns to the defaults in memory, and writes nothing. */
  resetSettings(): void {
    this.changesSinceLaunch = {};
    this.store.setState(this.store.getInitialState());
  }
}
