import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createStopTour } from '../../dev/fixtures/tours';
import { getTextContent, getTexts } from '../support/app/getTexts';
import {
  changeLanguage,
  getButton,
  goBack,
  listenToSight,
  pressButton,
  pressLink,
  pressRow,
  selectOption,
} from '../support/app/interactions';
import { renderApp, renderMapScreen } from '../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../support/app/sampleTown';

describe('Settings', () => {
  test('defaults to standard length, 1× and metric distances', async () => {
    await renderMapScreen();

    await pressButton('Settings');

    expect(screen.getAllByRole('radio', { checked: true }).map(getTextContent)).toEqual([
      'Standard',
      '1×',
      'Kilometres',
    ]);
  });

  async function changeSetting(optionName: string) {
    await pressButton('Settings');
    await selectOption(optionName);
    await goBack();
  }

  test('"Short" asks for about 150 words', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('Short');

    await listenToSight('Gate');

    expect(narrationService.requests[0].system).toContain('about 150 words');
  });

  test('applies the default speech rate to a new tour', async () => {
    const { speechService } = await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('0.75×');

    await listenToSight('Gate');

    expect(speechService.queue).toMatchObject([{ rate: 0.75 }]);
  });

  test('"Miles" shows distances in feet and miles', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('Miles');

    await pressButton('List');

    expect(getTexts(/·/)).toEqual(['Monument · 656 ft', 'Landmark · 0.4 mi', 'Castle or palace · 0.7 mi']);
  });

  test('keeps the language of an existing tour, and offers to retell it in the new one', async () => {
    const { speechService } = await renderMapScreen({ tours: [createStopTour(GATE)] });
    await changeLanguage('Deutsch');
    await goBack();

    await pressButton('Verlauf');
    await pressRow('Gate');

    expect(speechService.queue).toMatchObject([{ text: 'About Gate.', language: 'en' }]);
    expect(getButton('Auf Deutsch erzählen')).toBeEnabled();
  });

  test('credits OpenStreetMap with a link on the About screen', async () => {
    const { systemService } = await renderMapScreen();
    await pressButton('Settings');
    await pressButton('About');

    await pressLink(/© OpenStreetMap contributors/);

    expect(systemService.calls.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('first launch', () => {
  test('offers the 10 languages', async () => {
    await renderApp(createFakeServices());

    expect(screen.getAllByRole('radio').map(getTextContent).join(' ')).toBe(
      'English Español Français Deutsch Italiano Português Nederlands 中文 日本語 한국어',
    );
  });

  test.each([
    ['pt-BR', 'Português'],
    ['zh-Hant-TW', '中文'],
    ['de-CH', 'Deutsch'],
    ['sv-SE', 'English'],
  ])('with device language %s preselects %s', async (languageTag, expectedName) => {
    await renderApp(createFakeServices({ languageTags: [languageTag] }));

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
  });

  test('lists the preselected language first, where it needs no scrolling', async () => {
    await renderApp(createFakeServices({ languageTags: ['ko-KR'] }));

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('한국어');
  });

  test('moves no row when another language is selected', async () => {
    await renderApp(createFakeServices({ languageTags: ['ko-KR'] }));

    await selectOption('Deutsch');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('한국어');
  });
});
