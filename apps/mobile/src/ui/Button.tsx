import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { CORNER_RADIUS, FLOATING_SHADOW, MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  numberOfLines?: number;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  numberOfLines,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={20} color={colors[foreground]} style={styles.icon} />}
      <AppText variant="headline" color={foreground} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.sm,
  },
  filled: { minHeight: 50, paddingHorizontal: SPACING.lg, borderRadius: CORNER_RADIUS },
  floating: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, boxShadow: FLOATING_SHADOW },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
