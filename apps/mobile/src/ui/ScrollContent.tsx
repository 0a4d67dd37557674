import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from './theme';

/** The scrolling body of a screen, with standard padding. */
export function ScrollContent(scrollViewProps: ComponentProps<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg } });
