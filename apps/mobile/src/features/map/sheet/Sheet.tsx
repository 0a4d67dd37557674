import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Separator } from '../../../ui/Separator';
import { FLOATING_SHADOW, SPACING, useColors } from '../../../ui/theme';
import { useIsTextLarge } from '../../../ui/useIsTextLarge';

/** Holds the search field and the selected marker. Large text needs the whole screen. */
const MIN_MAP_HEIGHT = 136;

export interface SheetProps {
  /** Receives the sheet's distance from the top of the screen. */
  sheetTop: SharedValue<number>;
  onClose: () => void;
}

interface Props extends SheetProps {
  children: ReactNode;
  /** Stays at the bottom of the screen while the content grows or scrolls. */
  footer: ReactNode;
}

export function Sheet({ children, footer, sheetTop, onClose }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.overlay} onAccessibilityEscape={onClose}>
      {/* By default the library hides the content from screen readers, and labels its background and handle in English. */}
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enablePanDownToClose
        topInset={insets.top + (isTextLarge ? 0 : MIN_MAP_HEIGHT)}
        animatedPosition={sheetTop}
        onClose={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <BottomSheetScrollView>
          {children}
          <View style={{ height: footerHeight + SPACING.md }} />
        </BottomSheetScrollView>
      </BottomSheet>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <Separator />
        <View style={styles.footerContent}>{footer}</View>
      </View>
    </View>
  );
}

function SheetHandle(): ReactElement {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: SPACING.xl, borderTopRightRadius: SPACING.xl, boxShadow: FLOATING_SHADOW },
  handle: { alignSelf: 'center', width: 36, height: 5, margin: SPACING.sm, borderRadius: 3 },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
