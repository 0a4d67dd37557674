import { screen } from '@testing-library/react-native';

export function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts that match `pattern`, from the top of the screen to the bottom. */
export function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(getTextContent);
}
