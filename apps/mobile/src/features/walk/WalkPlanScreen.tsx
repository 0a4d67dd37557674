import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { removeStop } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { StopList } from './StopList';
import { useVoiceConfirmation } from './useVoiceConfirmation';
import { WalkOverview } from './WalkOverview';

export function WalkPlanScreen({ navigation, route }: ScreenProps<'WalkPlan'>): ReactElement {
  const { t } = useTranslation();
  const { walkDownloader, walkStore } = useRuntime();
  const confirmVoice = useVoiceConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { plan } = route.params;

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
        <Button
          icon={Download}
          label={t('download.start')}
          disabled={isConfirming}
          onPress={() => void downloadWalk()}
        />
      }
    >
      <ScrollContent>
        <WalkOverview plan={plan} />
        <StopList
          plan={plan}
          onRemove={(sight) => navigation.setParams({ plan: removeStop(plan, sight.id) })}
        />
      </ScrollContent>
    </Screen>
  );
}
