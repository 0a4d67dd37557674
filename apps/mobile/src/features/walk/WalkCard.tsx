import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';

/** The card at the top of the Walk screen. A screen reader reads `children` as one text. */
export function WalkCard({ children, action }: { children: ReactNode; action: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View accessible style={styles.texts}>
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, borderRadius: CORNER_RADIUS },
  texts: { flex: 1 },
});
