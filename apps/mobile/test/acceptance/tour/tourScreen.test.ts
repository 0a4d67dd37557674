import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createSampleDetails, createSampleSource } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { getTexts } from '../../support/app/getTexts';
import {
  enterQuestion,
  finishSentences,
  goBack,
  openHistoryItem,
  pressButton,
  pressRow,
  submitQuestion,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';

const PARAGRAPHS = [
  'This is sample text. Look up at the dome.',
  'Its center is open to the sky. Rain drains through the floor.',
];

/** Gives the viewport and each paragraph a height of 500 points. Returns the scroll view. */
async function layOutParagraphs() {
  const paragraphs = PARAGRAPHS.map((text) => screen.getByText(text));
  let scrollView = paragraphs[0];
  while (scrollView.type !== 'RCTScrollView') scrollView = scrollView.parent;
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { y: 0, height: 500 } } });
  for (const [index, paragraph] of paragraphs.entries()) {
    await fireEvent(paragraph, 'layout', { nativeEvent: { layout: { y: 500 * index, height: 500 } } });
  }
  return scrollView;
}

function getCurrentSentence({ requests }) {
  return requests.at(-1).user.match(/<current_sentence>\s*(.*?)\s*<\/current_sentence>/s)?.[1];
}

describe('a question during a story', () => {
  test('the text follows the story while no question is open', async () => {
    const { speechService } = await renderTourScreen();
    await layOutParagraphs();

    await finishSentences(speechService, 2);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400, animated: true });
  });

  test.each([
    ['pending', { delayMs: 20_000 }],
    ['failed', { failure: 'failed' }],
  ])('later sentences do not scroll a %s question away', async (_status, behavior) => {
    const { narrationService, speechService } = await renderTourScreen();
    await layOutParagraphs();
    narrationService.setBehavior(behavior);
    await submitQuestion('Why?');

    await finishSentences(speechService, 4);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test('asking a failed question again adds no copy', async () => {
    const { narrationService } = await renderTourScreen();
    narrationService.setBehavior({ failure: 'failed' });

    await submitQuestion('Why?');
    await submitQuestion('Why?');

    expect(getTexts(/^Why/)).toEqual(['Why?']);
  });

  test('a failed question can be deleted', async () => {
    const { narrationService } = await renderTourScreen();
    narrationService.setBehavior({ failure: 'failed' });
    await submitQuestion('Why?');

    await pressButton('Delete');

    expect(screen.queryByText('Why?')).toBeNull();
  });
});

describe('a question refers to', () => {
  test('the sentence at which typing started', async () => {
    const { narrationService, speechService } = await renderTourScreen();
    await finishSentences(speechService, 1);
    await enterQuestion('Who');
    await finishSentences(speechService, 2);

    await submitQuestion('Who is that man?');

    expect(getCurrentSentence(narrationService)).toBe('Look up at the dome.');
  });

  test('that sentence also when the draft is sent on a later visit', async () => {
    const { narrationService, speechService } = await renderTourScreen();
    await enterQuestion('Who is that man?');
    await finishSentences(speechService, 2);
    await goBack();

    await pressRow('Pantheon January');
    await pressButton('Send');

    expect(getCurrentSentence(narrationService)).toBe('This is sample text.');
  });

  test('the sentences in view, in reading mode', async () => {
    const { narrationService, speechService } = await renderMapScreen({ tours: [createReadyTour()] });
    speechService.setVoiceLanguages([]);
    await openHistoryItem('Pantheon');
    await fireEvent.scroll(await layOutParagraphs(), { nativeEvent: { contentOffset: { y: 500 } } });

    await submitQuestion('Why?');

    expect(getCurrentSentence(narrationService)).toBe(
      'Its center is open to the sky. Rain drains through the floor.',
    );
  });
});

describe('the photo', () => {
  const tour = createReadyTour({ photoCredit: createSampleDetails().photo });

  test('is fetched when a tour whose photo failed is opened', async () => {
    await renderTourScreen(tour);

    expect(screen.getByRole('img', { name: 'Photo of Pantheon' })).toBeOnTheScreen();
  });

  test('follows the first paragraph, so that the story is on the first screen', async () => {
    await renderTourScreen(tour);

    expect(getTexts(/^(Look up at the dome\.|Photo.*|Rain drains through the floor\.)$/)).toEqual([
      'Look up at the dome.',
      expect.stringContaining('Sample author'),
      'Rain drains through the floor.',
    ]);
  });
});

test('the caption of a related article does not call the sight a memorial', async () => {
  await renderTourScreen(createReadyTour({ sources: [createSampleSource({ isAboutSubject: true })] }));

  expect(screen.getByText('About a related subject, not this sight itself')).toBeOnTheScreen();
});
