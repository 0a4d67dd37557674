import { type ReactElement, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { isSecondTap } from './acceptTap';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
}

export function TextField({ label, style, onFocus, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  // The system focuses a tapped field by itself, so a second tap can only be undone.
  const wasSecondTap = useRef(false);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      onPressIn={(event) => {
        wasSecondTap.current = isSecondTap(event);
      }}
      onFocus={(event) => {
        if (wasSecondTap.current) Keyboard.dismiss();
        else onFocus?.(event);
        wasSecondTap.current = false;
      }}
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
