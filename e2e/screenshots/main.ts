// Captures every screen and state of the preview into e2e/output/.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { languageSchema } from '@tour-guide/contracts';
import { launchChromium } from '../support/launchChromium';
import { PreviewDriver } from '../support/PreviewDriver';
import { SCENARIOS } from './scenarios';

const ANIMATION_DURATION_MS = 700;
const SCREEN_ASPECT_RATIO = 2;

const { values: options } = parseArgs({
  options: {
    url: { type: 'string', default: 'http://localhost:8081' },
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '360' },
    dark: { type: 'boolean', default: false },
  },
});
const language = languageSchema.parse(options.language);
const width = Number(options.width);
const colorScheme = options.dark ? 'dark' : 'light';
const outputDirectory = fileURLToPath(
  new URL(`../output/${language}-${width}-${colorScheme}`, import.meta.url),
);

const browser = await launchChromium();
const page = await browser.newPage({
  locale: language,
  colorScheme,
  viewport: { width, height: width * SCREEN_ASPECT_RATIO },
  deviceScaleFactor: 1.5,
});
page.on('pageerror', (error) => console.error(error));
page.on('console', (message) => {
  if (message.type() === 'error') console.error(message.text());
});

let screenshotCount = 0;
async function captureState(stateName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const sequenceNumber = String(++screenshotCount).padStart(2, '0');
  await page.screenshot({ path: `${outputDirectory}/${sequenceNumber}-${stateName}.png` });
}

try {
  await page.goto(options.url, { timeout: 0 });
  const driver = new PreviewDriver(page, language);
  for (const runScenario of SCENARIOS) await runScenario(driver, captureState);
  console.log(`Wrote ${screenshotCount} screenshots to ${outputDirectory}`);
} finally {
  await browser.close();
}
