import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { type ColorName, CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { useAnnouncement } from './useAnnouncement';

type Tone = 'info' | 'offline' | 'error';

const TONE_STYLES: Record<Tone, { Icon: LucideIcon; iconColor: ColorName; background: ColorName }> = {
  info: { Icon: Info, iconColor: 'accent', background: 'accentFill' },
  offline: { Icon: WifiOff, iconColor: 'accent', background: 'accentFill' },
  error: { Icon: CircleAlert, iconColor: 'danger', background: 'dangerFill' },
};

interface Props {
  tone?: Tone;
  message: string;
  hint?: string;
  onRetry?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** A message that is also announced to screen readers. */
export function Notice({ tone = 'info', message, hint, onRetry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { Icon, iconColor, background } = TONE_STYLES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.message}>
        <Icon size={20} color={colors[iconColor]} style={styles.icon} />
        <View style={styles.texts}>
          <AppText variant="detail">{message}</AppText>
          {hint !== undefined && (
            <AppText variant="detail" color="secondaryText">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {children}
        {onRetry && <Button variant="plain" label={t('common.retry')} onPress={() => onRetry()} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  icon: { flexShrink: 0 },
  texts: { flexShrink: 1, gap: SPACING.xs },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
