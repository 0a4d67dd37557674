import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { IconButton } from '../../ui/IconButton';

interface Props {
  isPlaying: boolean;
  onPlay: () => void;
}

export function PlayButton({ isPlaying, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { playbackController } = useRuntime();
  return (
    <IconButton
      variant="primary"
      isIconFilled
      isRepeatable
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      onPress={isPlaying ? () => playbackController.pausePlayback() : onPlay}
    />
  );
}
