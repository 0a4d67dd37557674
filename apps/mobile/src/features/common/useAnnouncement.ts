import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsSpeaking } from '../../contexts/stateHooks';

/** Has the screen reader say `text` once, as soon as that would not interrupt the app's own speech. */
export function useAnnouncement(text: string | null): void {
  const { screenReaderService } = useRuntime();
  const isSpeaking = useIsSpeaking();
  const isFocused = useIsFocused();
  const announcedText = useRef<string | null>(null);

  useEffect(() => {
    if (isSpeaking || !isFocused || text === announcedText.current) return;
    announcedText.current = text;
    if (text !== null) screenReaderService.announceText(text);
  }, [text, isSpeaking, isFocused, screenReaderService]);
}
