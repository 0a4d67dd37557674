import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import type { FakeSpeechService } from '../../../dev/fakes/createFakeSpeechService';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/ui/acceptTap';
import { advanceTime, flushUpdates } from './timers';

const TYPING_PAUSE_MS = 500;

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function pressElement(element) {
  await userEvent.press(element);
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressElement(getButton(name));
}

/** A row's accessible name is its title followed by its details. */
export function pressRow(title: string) {
  return pressButton(new RegExp(`^${escapeRegExp(title)} `));
}

export function pressLink(name: string | RegExp) {
  return pressElement(screen.getByRole('link', { name }));
}

export function selectOption(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Both presses arrive before the screen renders again, as on a busy phone. */
export function pressButtonTwice(name: string) {
  const { onClick } = getButton(name).props;
  return flushUpdates(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
}

export async function performAccessibilityAction(element, actionName: string) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** The header's back button is native, and reports its press as the dismissal of the top screen. */
export async function goBack() {
  const topScreen = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
  await fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}

export async function openHistoryItem(title: string) {
  await pressButton('History');
  await pressRow(title);
}

export async function openSightSheet(sightName: string) {
  if (queryButton('List')) await pressButton('List');
  await pressRow(sightName);
}

export async function listenToSight(sightName: string) {
  await openSightSheet(sightName);
  await pressButton('Listen');
}

/** Appends `text` to the search field, and pauses. */
export async function typeSearchText(text: string, { submitEditing = false } = {}) {
  await userEvent.type(screen.getByRole('searchbox'), text, { skipBlur: true, submitEditing });
  await advanceTime(TYPING_PAUSE_MS);
}

export async function enterQuestion(text: string, label = 'Your question') {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await userEvent.paste(screen.getByLabelText(label), text);
}

export async function submitQuestion(text: string) {
  await enterQuestion(text);
  await pressButton('Send');
}

export async function planWalk(...optionNames: string[]) {
  await pressButton('Plan a walk');
  for (const optionName of optionNames) await pressElement(screen.getByText(optionName));
  await pressButton('Plan my walk');
}

export async function finishSentences(speechService: FakeSpeechService, sentenceCount: number) {
  for (let index = 0; index < sentenceCount; index++) await flushUpdates(speechService.finishUtterance);
}

/** Changes the language from English, and stays in Settings. */
export async function changeLanguage(languageName: string) {
  await pressButton('Settings');
  await pressButton(/English/);
  await selectOption(languageName);
}
