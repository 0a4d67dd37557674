import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, useColors } from '../../../ui/theme';

interface Props {
  children: ReactNode;
  icon?: LucideIcon;
  action?: ReactNode;
}

/** A card at the top of the Walk screen. A screen reader reads `children` as one text. */
export function WalkCard({ children, icon: Icon, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Icon && <Icon size={28} color={colors.accent} />}
      <View accessible style={styles.texts}>
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1 },
});
