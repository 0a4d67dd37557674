import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import type { Tour } from '../../domain/tour';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import { SPACING, useColors } from '../../ui/theme';
import { FailureNotice } from '../common/FailureNotice';
import { LoadingLabel } from '../common/LoadingLabel';
import { Screen } from '../common/Screen';
import { TourTitle } from './TourTitle';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '62%', '97%', '100%', '91%', '45%'] as const;

/** A tour that is generating or has failed. */
export function UnfinishedTour({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { tourGenerator } = useRuntime();
  const isOnline = useIsOnline();
  const hasFailed = tour.status === 'failed';

  return (
    <Screen
      background="surface"
      tourId={tour.id}
      footer={
        hasFailed && (
          <Button
            label={t('common.retry')}
            disabled={!isOnline}
            onPress={() => tourGenerator.retryTour(tour.id)}
          />
        )
      }
    >
      <ScrollContent>
        <TourTitle sight={tour.sight} />
        {hasFailed ? (
          <FailureNotice failure={tour.failure} defaultMessage={t('tour.failed')} />
        ) : (
          <NarrationSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}

function NarrationSkeleton(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <LoadingLabel label={t('tour.preparing')} />
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width, backgroundColor: colors.fill }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ line: { height: SPACING.lg, borderRadius: SPACING.xs } });
