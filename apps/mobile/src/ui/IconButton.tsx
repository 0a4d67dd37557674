import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon: LucideIcon;
  variant?: ButtonVariant;
  size?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isIconFilled = false,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={size / 2} color={colors[foreground]} fill={isIconFilled ? colors[foreground] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: { boxShadow: FLOATING_SHADOW },
});
