import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useColors } from './theme';

interface Props {
  size: number;
  color: ColorName;
  borderColor?: ColorName;
  children: ReactNode;
}

export function Disc({ size, color, borderColor = color, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: colors[color], borderColor: colors[borderColor] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
