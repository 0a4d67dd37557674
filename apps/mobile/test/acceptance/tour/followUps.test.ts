import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { createAnsweredFollowUp, createReadyTour } from '../../../dev/fixtures/tours';
import { getTexts } from '../../support/app/getTexts';
import {
  enterQuestion,
  finishSentences,
  getButton,
  goBack,
  pressButton,
  pressButtonTwice,
  submitQuestion,
} from '../../support/app/interactions';
import { renderTourScreen } from '../../support/app/renderApp';
import { advanceTime, flushUpdates } from '../../support/app/timers';

test('trims the question and empties the field', async () => {
  const { narrationService } = await renderTourScreen();

  await submitQuestion('  Who built it?  ');

  expect(narrationService.requests[0].user).toContain('<question>\nWho built it?\n</question>');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

test('accepts at most 300 characters', async () => {
  await renderTourScreen();
  await enterQuestion('a'.repeat(299));

  await userEvent.type(screen.getByLabelText('Your question'), 'bc');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(/^a{299}b$/);
});

test('makes one request and one follow-up when Send is pressed twice', async () => {
  const { narrationService } = await renderTourScreen();
  await enterQuestion('Who built it?');

  await pressButtonTwice('Send');

  expect(narrationService.requests).toHaveLength(1);
  expect(screen.getAllByText('Who built it?')).toHaveLength(1);
});

test('sends the narration and the last 6 answered questions', async () => {
  const followUps = range(1, 8).map((number) =>
    createAnsweredFollowUp({ id: `follow-up-${number}`, question: `Q${number}`, answer: `A${number}` }),
  );
  const { narrationService } = await renderTourScreen(createReadyTour({ followUps }));

  await submitQuestion('Q8');

  const [{ user }] = narrationService.requests;
  expect(user).toContain('Rain drains through the floor.');
  expect(user.match(/[QA]\d/g)?.join(' ')).toBe('Q2 A2 Q3 A3 Q4 A4 Q5 A5 Q6 A6 Q7 A7 Q8');
});

test('fails after 30 s', async () => {
  const { narrationService } = await renderTourScreen();
  narrationService.setBehavior({ delayMs: Infinity });
  await submitQuestion('Who built it?');

  await advanceTime(29_500);
  expect(screen.getByText('Finding the answer…')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.getByText("Couldn't get an answer.")).toBeOnTheScreen();
});

test('keeps the text of a failed question, and answers it on Retry', async () => {
  const { narrationService } = await renderTourScreen();
  narrationService.setBehavior({ failure: 'busy' });
  await submitQuestion('Who built it?');
  expect(getTexts(/built it|busy/)).toEqual(['Who built it?', 'Service busy, try again']);
  narrationService.setBehavior({});
  narrationService.setText('Hadrian built it.');

  await pressButton('Retry');

  expect(getTexts(/built it|busy/)).toEqual(['Who built it?', 'Hadrian built it.']);
});

test('disables Send offline, and keeps the typed text', async () => {
  const { networkService } = await renderTourScreen();
  await enterQuestion('Who built it?');

  await flushUpdates(() => networkService.setOnline(false));

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Who built it?');
});

test('keeps an unsent question when the user leaves the tour and returns', async () => {
  await renderTourScreen();
  await enterQuestion('Who bui');

  await goBack();
  await pressButton('Pantheon Now playing');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Who bui');
});

test('interrupts the narration for an answer, and Play continues it at the same sentence', async () => {
  const { narrationService, speechService } = await renderTourScreen();
  narrationService.setText('Hadrian built it.');
  await finishSentences(speechService, 1);

  await submitQuestion('Who built it?');
  expect(speechService.queue).toMatchObject([{ text: 'Hadrian built it.' }]);

  await finishSentences(speechService, 1);
  await pressButton('Play');
  expect(speechService.queue).toMatchObject([{ text: 'Look up at the dome.' }]);
});

test('scrolls to an answer once, and not again when content above it changes height', async () => {
  await renderTourScreen();
  await submitQuestion('Who built it?');
  const threadItem = screen.getByText('Who built it?').parent.parent.parent;

  await fireEvent(threadItem, 'layout', { nativeEvent: { layout: { y: 900 } } });
  await fireEvent(threadItem, 'layout', { nativeEvent: { layout: { y: 800 } } });

  expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toMatchObject([[{ y: 900 }]]);
});

test('reads a stored answer aloud again', async () => {
  const { speechService } = await renderTourScreen(
    createReadyTour({ followUps: [createAnsweredFollowUp()] }),
  );

  await pressButton('Read aloud');

  expect(speechService.getCurrentText()).toBe('This is a sample answer.');
});

describe('one-tap questions', () => {
  test.each(['Explain it more simply', 'Tell it for a child', 'What should I look for?'])(
    'sends "%s"',
    async (question) => {
      const { narrationService } = await renderTourScreen();

      await pressButton(question);

      expect(narrationService.requests[0].user).toContain(`<question>\n${question}\n</question>`);
    },
  );

  test("are in the tour's language, not the app's", async () => {
    await renderTourScreen(createReadyTour({ language: 'de' }));

    await pressButton('Erklär es einfacher');

    expect(screen.getByText(/^Dies ist eine Beispielantwort/)).toBeOnTheScreen();
  });

  test('send the sentence being read with "Explain that part again"', async () => {
    const { narrationService, speechService } = await renderTourScreen();
    await finishSentences(speechService, 2);

    await pressButton('Explain that part again');

    expect(narrationService.requests[0].user).toContain(
      '<current_sentence>\nIts center is open to the sky.\n',
    );
  });

  test('are disabled while a question is pending', async () => {
    const { narrationService } = await renderTourScreen();
    narrationService.setBehavior({ delayMs: 5_000 });

    await submitQuestion('Who built it?');

    expect(getButton('Tell it for a child')).toBeDisabled();
  });
});
