import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getTextContent } from './getTexts';

const MIN_TARGET_POINTS = 44;
const MIN_FONT_SCALE = 2;

/** Returns one line for each rule that an element of the visible screen breaks. */
export function findAccessibilityViolations() {
  const elements = screen.container.queryAll((element) => !isHiddenFromAccessibility(element));
  const controls = elements.filter(({ type, props }) => type === 'TextInput' || props.onClick);
  const texts = elements.filter(({ type }) => type === 'Text' || type === 'TextInput');
  expect(controls).not.toHaveLength(0);

  return [...controls.flatMap(findControlViolations), ...texts.flatMap(findTextViolations)];
}

function findControlViolations(control) {
  const { type, props } = control;
  const name = props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control);
  const role = props.role ?? props.accessibilityRole;
  const { width = 0, height = 0, minWidth = 0, minHeight = 0 } = StyleSheet.flatten(props.style) ?? {};
  // A text field has an implicit role, and takes its width from its row.
  const isTextField = type === 'TextInput';
  const isCheckable = role === 'radio' || role === 'checkbox';

  return [
    name === '' && 'has no accessible name',
    !isTextField && !role && 'has no role',
    isCheckable && props.accessibilityState.checked === undefined && 'has no checked state',
    Math.max(height, minHeight) < MIN_TARGET_POINTS && `has a height under ${MIN_TARGET_POINTS} points`,
    !isTextField &&
      Math.max(width, minWidth) < MIN_TARGET_POINTS &&
      `has a width under ${MIN_TARGET_POINTS} points`,
  ]
    .filter(Boolean)
    .map((violation) => `Control "${name}" ${violation}`);
}

function findTextViolations(text) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = text.props;
  const content = getTextContent(text);
  const isNumberInIcon = /^\d+$/.test(content);
  if (isNumberInIcon || (allowFontScaling && maxFontSizeMultiplier >= MIN_FONT_SCALE)) return [];
  return [`Text "${content}" cannot grow to 200%`];
}
