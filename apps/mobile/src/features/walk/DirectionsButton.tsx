import type { Coordinates } from '@tour-guide/geo';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { IconButton } from '../../ui/IconButton';

export function DirectionsButton({
  destination,
}: {
  destination: Coordinates & { name: string };
}): ReactElement {
  const { t } = useTranslation();
  const { systemService } = useRuntime();
  return (
    <IconButton
      role="link"
      icon={Navigation}
      label={t('walk.directions', { name: destination.name })}
      onPress={() => void systemService.openDirections(destination)}
    />
  );
}
