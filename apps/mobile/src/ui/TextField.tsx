import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
}

export function TextField({ label, style, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      style={[styles.field, { color: colors.text, backgroundColor: colors.fill }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
