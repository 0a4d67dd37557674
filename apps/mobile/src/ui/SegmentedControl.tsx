import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CORNER_RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.fill }]}>
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.accent }]}
        >
          <AppText variant="label" color={option === value ? 'onAccent' : 'text'} style={styles.label}>
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_RADIUS },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  label: { textAlign: 'center' },
});
