import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import type { NextStop } from './useNextStop';

export function WalkControls({ walkId, nextStop }: { walkId: string; nextStop?: NextStop }): ReactElement {
  const { t } = useTranslation();
  const { walkGuide } = useRuntime();
  const endButton = (
    <Button variant="destructive" label={t('walk.end')} onPress={() => walkGuide.endWalk(walkId)} />
  );
  if (!nextStop) return endButton;

  const { id, name } = nextStop.sight;
  return (
    <>
      <Button
        icon={Play}
        label={t('walk.playNow', { name })}
        numberOfLines={1}
        disabled={!nextStop.tour}
        onPress={() => walkGuide.playStop(id)}
      />
      <ButtonRow>
        <Button
          variant="plain"
          label={t('walk.skip', { name })}
          numberOfLines={1}
          onPress={() => walkGuide.skipStop(id)}
        />
        {endButton}
      </ButtonRow>
    </>
  );
}
