import type { PreviewDriver } from '../support/PreviewDriver';

type CaptureState = (stateName: string) => Promise<void>;

/** Each scenario continues where the previous one ended. */
export const SCENARIOS = [
  visitOnboarding,
  visitMap,
  visitTour,
  visitTourFailures,
  visitWalk,
  visitArea,
  visitSettings,
  visitMapFailures,
];

async function visitOnboarding(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.waitForText(t('language.heading'));
  await captureState('language');
  await driver.pressControl(t('common.continue'));
  await captureState('permission');
  await driver.pressControl(t('location.notNow'));
  await driver.pressControl(t('history.title'));
  await captureState('history-empty');
  await driver.goBack();
  await driver.pressControl(t('location.myLocation'));
  await captureState('map-denied');
  await driver.pressControl(t('location.allow'));
}

async function visitMap(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t, page } = driver;
  await captureState('map');
  await page.getByRole('searchbox').fill('pi');
  await captureState('search');
  await driver.pressControl(t('common.cancel'));
  await driver.pressControl(t('map.list'));
  await captureState('list');
  await driver.pressControl(t('map.title'));
}

async function visitTour(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.controlFakes((fakes) => fakes.narrationService.setBehavior({ delayMs: 4_000 }));
  await driver.getTopSight(0).click();
  await captureState('sheet');
  await driver.pressControl(t('sight.listen'));
  await captureState('tour-generating');
  await driver.waitForText(t('tour.aiNotice'));
  await captureState('tour-first');
  await driver.pressControl(t('player.pause'));
  await driver.pressControl(t('common.gotIt'));
  await driver.pressControl(t('player.skipBack'));
  await driver.page.getByRole('heading').filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureState('tour');
  await driver.controlFakes((fakes) => fakes.narrationService.setBehavior({}));
  await driver.pressControl(t('question.simpler'));
  await driver.waitForText(t('question.readAloud'));
  await driver.controlFakes((fakes) => fakes.narrationService.setBehavior({ failure: 'busy', delayMs: 100 }));
  await driver.pressControl(t('question.child'));
  await captureState('tour-questions');
  await driver.goBack();
}

async function visitTourFailures(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.controlFakes((fakes) => fakes.narrationService.setBehavior({ failure: 'failed' }));
  await driver.getTopSight(1).click();
  await driver.pressControl(t('sight.listen'));
  await captureState('tour-failed');
  await driver.controlFakes((fakes) => {
    fakes.narrationService.setBehavior({});
    fakes.speechService.setVoiceLanguages([]);
    fakes.storageService.setFull(true);
  });
  await driver.pressControl(t('common.retry'));
  await captureState('tour-reading-mode');
  await driver.controlFakes((fakes) => {
    fakes.speechService.setVoiceLanguages(['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'zh', 'ja', 'ko']);
    fakes.storageService.setFull(false);
  });
  await driver.getControl(t('common.retry')).waitFor({ state: 'hidden' });
  await driver.getControl(t('tour.rewrite')).scrollIntoViewIfNeeded();
  await captureState('tour-sources');
  await driver.goBack();
}

async function visitWalk(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.pressControl(t('plan.title'));
  await captureState('walk-options');
  await driver.pressControl(t('plan.submit'));
  await driver.waitForText(t('download.start'));
  await captureState('walk-plan');
  await driver.controlFakes((fakes) =>
    fakes.narrationService.setBehavior({ delayMs: 3_000, failure: 'failed' }),
  );
  await driver.pressControl(t('download.start'));
  await captureState('walk-downloading');
  await driver.controlFakes((fakes) => fakes.narrationService.setBehavior({}));
  await driver.waitForText(t('download.failed'));
  await captureState('walk-download-failed');
  await driver.pressControl(t('common.retry'));
  await driver.pressControl(t('walk.start'));
  await driver.controlFakes((fakes) =>
    fakes.locationService.emitFix({ lat: 41.8975, lng: 12.4755, accuracyMeters: 8 }),
  );
  await captureState('walk');
  await driver.pressControl(t('walk.end'));
  await driver.controlFakes((fakes) => fakes.locationService.setState({ permission: 'approximate' }));
  await driver.pressControl(t('walk.start'));
  await driver.pressControl(new RegExp(`^${t('walk.playNow', { name: '' }).replace(/\s/g, '\\s')}`));
  await captureState('walk-manual');
  await driver.goBack();
  await driver.pressControl(t('history.title'));
  await captureState('history');
  await driver.pressControl(t('walk.inProgress'));
  await driver.pressControl(t('walk.end'));
  await driver.goBack();
  await driver.goBack();
}

async function visitArea(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.controlFakes((fakes) => fakes.locationService.setState({ permission: 'precise' }));
  await driver.pressControl(t('area.start'));
  await driver.waitForText(t('spoken.areaStart'));
  await captureState('area');
  await driver.pressControl(t('walk.end'));
  await driver.goBack();
}

async function visitSettings(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.pressControl(t('settings.title'));
  await captureState('settings');
  await driver.pressControl(t('about.title'));
  await captureState('about');
  await driver.goBack();
  await driver.goBack();
}

async function visitMapFailures(driver: PreviewDriver, captureState: CaptureState): Promise<void> {
  const { t } = driver;
  await driver.controlFakes((fakes) => fakes.networkService.setOnline(false));
  await captureState('map-offline');
  await driver.controlFakes((fakes) => {
    fakes.networkService.setOnline(true);
    fakes.placesService.setBehavior({ failure: 'unreachable' });
    fakes.locationService.setState({ fix: { lat: 48.858, lng: 2.34, accuracyMeters: 8 } });
  });
  await driver.pressControl(t('location.myLocation'));
  await captureState('map-failed');
  await driver.controlFakes((fakes) => fakes.placesService.setBehavior({}));
  await driver.pressControl(t('common.retry'));
  await captureState('map-empty');
}
