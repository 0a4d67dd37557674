import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Sight } from '../../domain/sight';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';

export function WalkControls({ nextSight }: { nextSight?: Sight }): ReactElement {
  const { t } = useTranslation();
  const { walkGuide } = useRuntime();
  return (
    <>
      {nextSight && (
        <Button icon={Play} label={t('walk.playNow')} onPress={() => walkGuide.playStop(nextSight.id)} />
      )}
      <ButtonRow>
        <Button variant="destructive" label={t('walk.end')} onPress={() => walkGuide.endWalk()} />
        {nextSight && (
          <Button variant="plain" label={t('walk.skip')} onPress={() => walkGuide.skipStop(nextSight.id)} />
        )}
      </ButtonRow>
    </>
  );
}
