import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Sight } from '../../domain/sight';
import { IconButton } from '../../ui/IconButton';

export function DirectionsButton({ sight }: { sight: Sight }): ReactElement {
  const { t } = useTranslation();
  const { systemService } = useRuntime();
  return (
    <IconButton
      role="link"
      icon={Navigation}
      label={t('walk.directions', { name: sight.name })}
      onPress={() => void systemService.openDirections(sight)}
    />
  );
}
