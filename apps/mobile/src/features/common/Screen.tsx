import { useHeaderHeight } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Separator } from '../../ui/Separator';
import { SPACING, useColors } from '../../ui/theme';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { MiniPlayer } from './MiniPlayer';
import { RunningWalkBar } from './RunningWalkBar';
import { StorageNotice } from './StorageNotice';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  background?: 'background' | 'surface';
  /** The tour and the walk that this screen shows itself, and that need no bar. */
  tourId?: string;
  walkId?: string;
}

/** The frame of every screen: content, the bars of whatever is running, and a footer above the keyboard. */
export function Screen({ children, footer, background = 'background', tourId, walkId }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasBars, setHasBars] = useState(false);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={styles.fill}>{children}</View>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        onContentSizeChange={(_width, height) => setHasBars(height > 0)}
        style={[styles.bars, { backgroundColor: colors.surface }]}
      >
        <StorageNotice />
        {!isKeyboardVisible && <RunningWalkBar excludedWalkId={walkId} />}
        {!isKeyboardVisible && <MiniPlayer excludedTourId={tourId} />}
      </ScrollView>
      {footer ? (
        <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
          <Separator />
          <View style={styles.footer}>{footer}</View>
        </View>
      ) : (
        <View style={{ height: insets.bottom, backgroundColor: colors[hasBars ? 'surface' : background] }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With large text, the bars scroll rather than push the footer off the screen.
  bars: { flexGrow: 0, maxHeight: '35%' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
