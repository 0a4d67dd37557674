import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

export function Separator(): ReactElement {
  const colors = useColors();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.separator }} />;
}
