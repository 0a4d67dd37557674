import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_SIZE } from '../../domain/placeMarkerLabels';
import { AppText } from '../../ui/AppText';
import { SPACING, useColors } from '../../ui/theme';

/** Larger labels would cover the markers around them. The list has every name at full size. */
const MAX_FONT_SCALE = 1.2;

export function MarkerLabel({ name }: { name: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      collapsable={false}
      style={[styles.label, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: LABEL_SIZE.height / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { fontWeight: '600' },
});
