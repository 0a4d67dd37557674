import { CATEGORIES, type Category } from '@tour-guide/contracts';
import { without } from 'es-toolkit/array/without';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../../ui/categoryIcons';
import { Chip } from '../../../ui/Chip';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme';

const INTEREST_CATEGORIES = without(CATEGORIES, 'settlement', 'other');

interface Props {
  interests: readonly Category[];
  onChange: (interests: Category[]) => void;
}

export function InterestPicker({ interests, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plan.interests')}>
      <View style={styles.chips}>
        {INTEREST_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}`)}
            isChecked={interests.includes(category)}
            onPress={() => onChange(xor(interests, [category]))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
