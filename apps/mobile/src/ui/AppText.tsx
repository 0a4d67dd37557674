import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, MAX_FONT_SCALE, TEXT_STYLES, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
