import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { TextButton } from '@/components/shared/TextButton';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { TONE_TOKENS, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface BannerProps {
  tone: Tone;
  /** A bold lead-in on the same line as the message. */
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.message, isLargeText ? styles.fullWidth : styles.besideAction]}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
        <AppText variant="note" color={foreground}>
          {title ? <AppText variant="label" color={foreground}>{`${title} `}</AppText> : null}
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  besideAction: { flex: 1 },
  fullWidth: { width: '100%' },
  message: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
});
