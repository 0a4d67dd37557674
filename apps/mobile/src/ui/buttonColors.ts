import type { ColorName } from './theme';

export type ButtonVariant = 'primary' | 'secondary' | 'floating' | 'plain' | 'destructive';

export const BUTTON_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentFill' },
  floating: { foreground: 'accent', background: 'surface' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'danger' },
};
