export interface ScreenReaderService {
  isEnabled: () => boolean;
  subscribe: (onChange: () => void) => () => void;
  /** Queued behind what the screen reader is saying. Does nothing when none is running. */
  announceText: (text: string) => void;
}
