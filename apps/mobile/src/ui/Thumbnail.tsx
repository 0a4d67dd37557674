import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from './theme';

const DEFAULT_SIZE = 56;

interface Props {
  uri?: string;
  /** Shown without a photo, and behind one that is loading or unreadable. */
  placeholderIcon: LucideIcon;
  size?: number;
}

/** A decorative square photo. The control that holds it must lead to the photo's credit. */
export function Thumbnail({ uri, placeholderIcon: Icon, size = DEFAULT_SIZE }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.accentFill }]}>
      <Icon size={size / 2} strokeWidth={1.5} color={colors.accent} />
      {uri !== undefined && (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: SPACING.sm },
});
