import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../ui/AppText';
import { SPACING, useColors } from '../../ui/theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function LoadingLabel({ label, style }: Props): ReactElement {
  const colors = useColors();
  useAnnouncement(label);
  return (
    <View style={[styles.row, style]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
