import { MAX_STOP_COUNT } from '@tour-guide/contracts';
import { without } from 'es-toolkit/array/without';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { estimateWalk } from '../../../domain/walk/estimateWalk';
import { createPlan, type WalkOptions } from '../../../domain/walk/planning';
import { Button } from '../../../ui/Button';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Notice } from '../../common/Notice';
import type { ScreenProps } from '../../common/routes';
import { Screen } from '../../common/Screen';
import { useVoiceConfirmation } from '../../common/useVoiceConfirmation';
import { useEstimateFormatter } from '../formatterHooks';
import { StopList } from '../StopList';
import { WalkOverview } from '../WalkOverview';
import { PlannerNotice } from './PlannerNotice';
import { SuggestionList } from './SuggestionList';
import { useWalkPlanner } from './useWalkPlanner';

export function WalkPlanScreen({ navigation, route }: ScreenProps<'WalkPlan'>): ReactElement {
  const { t } = useTranslation();
  const { walkDownloader, walkStore } = useRuntime();
  const confirmVoice = useVoiceConfirmation();
  const formatEstimate = useEstimateFormatter();
  const planner = useWalkPlanner();
  const [isConfirming, setIsConfirming] = useState(false);
  const { options, response } = route.params;
  const plan = useMemo(() => createPlan(options, response), [options, response]);
  const stopIds = plan.stops.map(({ sight }) => sight.id);

  function editPlan(changes: Pick<WalkOptions, 'stopIds' | 'includedPlaceIds'>): void {
    planner.mutate(
      { ...options, ...changes },
      {
        onSuccess: (nextResponse) => {
          if (!nextResponse.failure) navigation.setParams({ response: nextResponse });
        },
      },
    );
  }

  async function downloadWalk(): Promise<void> {
    setIsConfirming(true);
    const isConfirmed = await confirmVoice(plan.language);
    setIsConfirming(false);
    if (!isConfirmed || !navigation.isFocused()) return;

    const walkId = walkStore.createWalk(plan).id;
    void walkDownloader.downloadWalk(walkId);
    navigation.popToTop();
    navigation.navigate('Walk', { walkId });
  }

  return (
    <Screen
      footer={
        <>
          <PlannerNotice planner={planner} />
          {/* An edit can change the total by much, and is made with the overview scrolled out of sight. */}
          {planner.isSuccess && <Notice message={formatEstimate(estimateWalk(plan).total)} />}
          <Button
            icon={planner.isPending ? undefined : Download}
            label={t(planner.isPending ? 'plan.planning' : 'download.start')}
            aria-busy={planner.isPending}
            disabled={isConfirming || planner.isPending}
            onPress={() => void downloadWalk()}
          />
        </>
      }
    >
      <ScrollContent>
        {!plan.route && <Notice message={t('plan.estimated')} hint={t('plan.estimatedHint')} />}
        <WalkOverview plan={plan} />
        <StopList
          plan={plan}
          isRemovalDisabled={planner.isPending}
          onRemove={({ id }) => editPlan({ stopIds: without(stopIds, id) })}
        />
        <SuggestionList
          places={stopIds.length < MAX_STOP_COUNT ? response.suggestions : []}
          isDisabled={planner.isPending}
          onAdd={({ id }) => editPlan({ stopIds, includedPlaceIds: [id] })}
        />
      </ScrollContent>
    </Screen>
  );
}
