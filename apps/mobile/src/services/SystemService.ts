import type { Coordinates } from '@tour-guide/geo';

export interface ConfirmationDialog {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Single calls into the operating system. */
export interface SystemService {
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  createUuid: () => string;
  /** Share targets often ignore `title`, so `message` must be complete by itself. */
  shareText: (content: { title: string; message: string }) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Opens walking directions in the phone's maps app. */
  openDirections: (destination: Coordinates) => Promise<void>;
  vibrateDevice: () => void;
  /** Keeps the screen from locking until the returned function is called. */
  keepScreenOn: () => () => void;
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirmAction: (dialog: ConfirmationDialog) => Promise<boolean>;
}
