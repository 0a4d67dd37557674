import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  /** For a chip whose `role` is `radio` or `checkbox`. */
  isChecked?: boolean;
}

export function Chip({ label, icon: Icon, isChecked, ...touchableProps }: Props): ReactElement {
  const colors = useColors();
  const foreground = isChecked ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-checked={isChecked}
      style={[styles.chip, { backgroundColor: isChecked ? colors.accent : colors.fill }]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={colors[foreground]} />}
      <AppText variant="detail" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
