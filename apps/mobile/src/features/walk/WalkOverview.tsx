import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { estimateWalk } from '../../domain/walk/estimateWalk';
import { isArea, type WalkPlan } from '../../domain/walk/walk';
import { formatWalkName } from '../../i18n/formatWalkName';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme';
import { useEstimateFormatter } from './formatterHooks';
import { WalkMap } from './WalkMap';

export function WalkOverview({ plan }: { plan: WalkPlan }): ReactElement {
  const { t } = useTranslation();
  const formatEstimate = useEstimateFormatter();
  const count = plan.stops.length;
  return (
    <View style={styles.overview}>
      <View>
        <AppText role="heading" variant="headline">
          {formatWalkName(t, plan)}
        </AppText>
        <AppText color="secondaryText">
          {t(isArea(plan) ? 'map.sightCount' : 'walk.stopCount', { count })}
        </AppText>
        {!isArea(plan) && (
          <>
            <AppText color="secondaryText">{formatEstimate(estimateWalk(plan).total)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('walk.timeHint')}
            </AppText>
          </>
        )}
      </View>
      <WalkMap plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.sm } });
