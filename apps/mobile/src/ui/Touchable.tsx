import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { acceptTap } from './acceptTap';
import { MIN_TOUCH_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays where it is and that users tap in quick succession. Others ignore a double tap. */
  isRepeatable?: boolean;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled feedback. */
export function Touchable({
  style,
  disabled,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (acceptTap(event, { isRepeatable })) onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
