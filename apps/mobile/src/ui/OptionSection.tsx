import type { ReactElement } from 'react';
import { Section } from './Section';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export function OptionSection<Value extends string | number | boolean>({
  footnote,
  ...controlProps
}: SegmentedControlProps<Value> & { footnote?: string }): ReactElement {
  return (
    <Section title={controlProps.label} footnote={footnote}>
      <SegmentedControl {...controlProps} />
    </Section>
  );
}
