import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_SIZE, type LabelOffset, POINTER_INSET } from '../../../domain/layOutMarkerLabels';
import { AppText } from '../../../ui/AppText';
import { SPACING, useColors } from '../../../ui/theme';

/** Larger labels would cover the markers around them. The list has every name at full size. */
const MAX_FONT_SCALE = 1.2;
const POINTER_SIZE = 6;

export function MarkerLabel({ name, offset }: { name: string; offset: LabelOffset }): ReactElement {
  const colors = useColors();
  const isAbove = offset.y < 0;
  return (
    <View
      collapsable={false}
      style={[
        styles.frame,
        isAbove && styles.above,
        offset.x > 0 && styles.movedRight,
        offset.x < 0 && styles.movedLeft,
      ]}
    >
      <View style={[styles.pointer, isAbove && styles.flipped, { borderBottomColor: colors.text }]} />
      <View style={[styles.label, { backgroundColor: colors.text }]}>
        <AppText
          variant="caption"
          color="surface"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  above: { flexDirection: 'column-reverse' },
  // The offset suits the widest label, so a shorter one keeps to the end that is at its marker.
  movedRight: { width: LABEL_SIZE.width, alignItems: 'flex-start' },
  movedLeft: { width: LABEL_SIZE.width, alignItems: 'flex-end' },
  pointer: {
    marginHorizontal: POINTER_INSET - POINTER_SIZE,
    borderWidth: POINTER_SIZE,
    borderTopWidth: 0,
    borderColor: 'transparent',
  },
  flipped: { transform: [{ rotate: '180deg' }] },
  label: {
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height - POINTER_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  text: { fontWeight: '600' },
});
