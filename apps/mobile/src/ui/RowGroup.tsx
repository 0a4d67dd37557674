import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Separator } from './Separator';
import { CORNER_RADIUS } from './theme';

export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View style={styles.group} {...viewProps}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Separator />}
          {child}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: CORNER_RADIUS, overflow: 'hidden' } });
