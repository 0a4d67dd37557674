import { screen } from '@testing-library/react-native';
import { createSampleSight } from '../../dev/fixtures/sights';
import { createAnsweredFollowUp, createReadyTour } from '../../dev/fixtures/tours';
import { createOperatorServices } from '../../src/adapters/http/createOperatorServices';
import { createOnboardedServices } from '../support/app/createOnboardedServices';
import { openHistoryItem, pressButton, pressLink, queryButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

const OPERATOR_URLS = {
  reportUrl: 'https://example.invalid/reports',
  privacyPolicyUrl: 'https://example.invalid/privacy',
};

const TOUR = createReadyTour({
  sight: createSampleSight({ id: 'osm:w1', name: 'Pantheon' }),
  language: 'de',
  narration: 'Schau nach oben.',
  followUps: [createAnsweredFollowUp({ question: 'Wer hat es gebaut?', answer: 'Hadrian.' })],
});

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => new Response(null, { status: 204 }));
});

async function launchApp(urls = OPERATOR_URLS) {
  const services = await createOnboardedServices({ tours: [TOUR] });
  return renderApp({ ...services, ...createOperatorServices(urls) });
}

async function openTour(urls?) {
  const services = await launchApp(urls);
  await openHistoryItem('Pantheon');
  return services;
}

test.each([
  ['Report this story', 'Schau nach oben.'],
  ['Report this answer', 'Hadrian.'],
])('"%s" posts only the id of the sight, the language and the text', async (buttonName, text) => {
  await openTour();

  await pressButton(buttonName);

  expect(jest.mocked(fetch).mock.calls.map(([url, { body }]) => [url, JSON.parse(body)])).toEqual([
    ['https://example.invalid/reports', { sightId: 'osm:w1', language: 'de', text }],
  ]);
});

test('the confirmation says what a report holds', async () => {
  const { systemService } = await openTour();

  await pressButton('Report this story');

  expect(systemService.calls.confirmations[0].message).toContain(
    "the AI's text, its language and which sight it is about",
  );
});

test('a cancelled confirmation sends nothing', async () => {
  const { systemService } = await openTour();
  systemService.setConfirmationResult(false);

  await pressButton('Report this story');

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['an error status', async () => new Response(null, { status: 500 })],
  ['no connection', () => Promise.reject(new TypeError('fetch failed'))],
])('says that a report failed after %s', async (_name, fetchResponse) => {
  jest.mocked(fetch).mockImplementation(fetchResponse);
  await openTour();

  await pressButton('Report this story');

  expect(screen.getByText("Couldn't send your report.")).toBeOnTheScreen();
});

test('Retry sends a failed report', async () => {
  jest.mocked(fetch).mockRejectedValueOnce(new TypeError('fetch failed'));
  await openTour();
  await pressButton('Report this answer');

  await pressButton('Retry');

  expect(screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
});

test('the story that replaces a reported one can be reported too', async () => {
  await openTour();
  await pressButton('Report this story');

  await pressButton('Write a new story');

  expect(queryButton('Report this story')).toBeOnTheScreen();
});

test('a build without a report address has no report button', async () => {
  await openTour({ ...OPERATOR_URLS, reportUrl: '' });

  expect(queryButton(/Report/)).toBeNull();
});

test('Settings opens the privacy policy', async () => {
  const { systemService } = await launchApp();
  await pressButton('Settings');

  await pressLink('Privacy policy');

  expect(systemService.calls.openedUrls).toEqual(['https://example.invalid/privacy']);
});

test("a build without the privacy policy's address has no link", async () => {
  await launchApp({ ...OPERATOR_URLS, privacyPolicyUrl: '' });

  await pressButton('Settings');

  expect(screen.queryByText('Privacy policy')).toBeNull();
});
