import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../ui/Button';
import { Row, type RowProps } from '../../ui/Row';
import { SPACING, useColors } from '../../ui/theme';

interface Props extends RowProps {
  onDelete: () => void;
}

/** A swipe reveals "Delete". Screen readers get it as an action of the row instead. */
export function DeletableRow({ onDelete, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <Button
          aria-hidden
          variant="destructive"
          label={t('common.delete')}
          onPress={onDelete}
          style={[styles.deleteButton, { backgroundColor: colors.dangerFill }]}
        />
      )}
    >
      <Row
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        {...rowProps}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({ deleteButton: { paddingHorizontal: SPACING.xl } });
