import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from './theme';

interface Props {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="secondaryText">
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
