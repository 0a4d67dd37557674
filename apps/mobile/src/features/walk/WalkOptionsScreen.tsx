import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/stateHooks';
import { WALK_DURATIONS_MINUTES, type WalkOptions } from '../../domain/walk/planWalk';
import { WALK_PACES } from '../../domain/walk/walk';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { OptionSection } from '../../ui/OptionSection';
import { ScrollContent } from '../../ui/ScrollContent';
import { FailureNotice } from '../common/FailureNotice';
import { Notice } from '../common/Notice';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { InterestPicker } from './InterestPicker';
import { useWalkPlanner } from './useWalkPlanner';

type Choices = Pick<WalkOptions, 'durationMinutes' | 'pace' | 'isRoundTrip' | 'interests'>;

const DEFAULT_CHOICES: Choices = { durationMinutes: 60, pace: 'normal', isRoundTrip: true, interests: [] };

export function WalkOptionsScreen({ navigation, route }: ScreenProps<'WalkOptions'>): ReactElement {
  const { t } = useTranslation();
  const { language, narrationLength, speechRate } = useSettings();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const planner = useWalkPlanner();
  const failure = planner.data?.failure;

  function updateChoices(changes: Partial<Choices>): void {
    setChoices({ ...choices, ...changes });
    planner.reset();
  }

  function submitChoices(): void {
    const options = { ...choices, start: route.params.start, language, narrationLength, speechRate };
    planner.mutate(options, {
      onSuccess: ({ plan }) => {
        if (plan) navigation.navigate('WalkPlan', { plan });
      },
    });
  }

  return (
    <Screen
      background="surface"
      footer={
        <>
          {failure && <Notice message={t(`plan.failures.${failure}`)} />}
          {planner.isError && <FailureNotice failure={null} defaultMessage={t('map.loadFailed')} />}
          <Button
            label={t(planner.isPending ? 'plan.planning' : 'plan.submit')}
            aria-busy={planner.isPending}
            disabled={planner.isPending}
            onPress={submitChoices}
          />
        </>
      }
    >
      <ScrollContent>
        <AppText color="secondaryText">{t('plan.introduction')}</AppText>
        <OptionSection
          label={t('plan.duration')}
          options={WALK_DURATIONS_MINUTES}
          value={choices.durationMinutes}
          getOptionLabel={(value) => t('units.minutes', { value })}
          onChange={(durationMinutes) => updateChoices({ durationMinutes })}
        />
        <OptionSection
          label={t('plan.pace')}
          options={WALK_PACES}
          value={choices.pace}
          getOptionLabel={(pace) => t(`plan.paces.${pace}`)}
          onChange={(pace) => updateChoices({ pace })}
        />
        <OptionSection
          label={t('plan.route')}
          options={[true, false]}
          value={choices.isRoundTrip}
          getOptionLabel={(isRoundTrip) => t(isRoundTrip ? 'plan.roundTrip' : 'plan.oneWay')}
          onChange={(isRoundTrip) => updateChoices({ isRoundTrip })}
        />
        <InterestPicker
          interests={choices.interests}
          onChange={(interests) => updateChoices({ interests })}
        />
      </ScrollContent>
    </Screen>
  );
}
