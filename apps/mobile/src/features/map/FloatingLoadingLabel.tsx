import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { LoadingLabel } from '../common/LoadingLabel';

export function FloatingLoadingLabel({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return <LoadingLabel label={label} style={[styles.label, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  label: { alignSelf: 'center', padding: SPACING.sm, borderRadius: CORNER_RADIUS },
});
