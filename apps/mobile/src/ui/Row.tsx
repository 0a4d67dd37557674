import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { type ColorName, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends TouchableProps {
  title: string;
  /** One line each, under the title. Null entries are left out. */
  details?: readonly (string | null)[];
  titleColor?: ColorName;
  titleLineCount?: number;
  isEmphasized?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  /** Controls beside the row, which a screen reader focuses separately. */
  actions?: ReactNode;
}

export function Row({
  title,
  details = [],
  titleColor = 'text',
  titleLineCount,
  isEmphasized = false,
  leading,
  trailingIcon: TrailingIcon,
  actions,
  ...touchableProps
}: RowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={isEmphasized ? 'headline' : 'body'}
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="detail" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </View>
      {TrailingIcon && <TrailingIcon size={20} color={colors.accent} />}
    </>
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {touchableProps.onPress ? (
        <Touchable style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', paddingRight: SPACING.sm },
});
