import type { Language } from '@tour-guide/contracts';
import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { FakeServices } from '../../apps/mobile/dev/fakes/createFakeServices';
import { createI18n } from '../../apps/mobile/src/i18n/createI18n';
import { DOUBLE_TAP_INTERVAL_MS } from '../../apps/mobile/src/ui/acceptTap';

/** Operates the preview through the labels that a user of `language` sees. */
export class PreviewDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  getControl(name: string | RegExp): Locator {
    const roles = ['button', 'link', 'radio', 'checkbox'] as const;
    const locators = roles.map((role) => this.page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  /** The app ignores a press that closely follows another one at the same position. */
  async waitForDoubleTapInterval(): Promise<void> {
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  async pressControl(name: string | RegExp): Promise<void> {
    await this.waitForDoubleTapInterval();
    await this.getControl(name).click();
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  getTopSight(index: number): Locator {
    return this.page.getByLabel(this.t('map.topSights')).getByRole('button').nth(index);
  }

  async goBack(): Promise<void> {
    await this.pressControl(/back$/i);
  }

  /** Runs `command` in the page, so it cannot use variables from its surroundings. */
  async controlFakes(command: (fakes: FakeServices) => void): Promise<void> {
    const fakesHandle = await this.page.evaluateHandle<FakeServices>('fakes');
    await fakesHandle.evaluate(command);
  }
}
