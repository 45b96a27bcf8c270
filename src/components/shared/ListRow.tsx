import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { Touchable } from '@/components/shared/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme/colors';
import { SIZE, SPACING } from '@/theme/metrics';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Muted text at the far end. */
  value?: string;
  /** May be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    tone,
    leading,
    value,
    trailing,
    onPress,
    hasChevron = Boolean(onPress),
    isDisabled,
    ...accessibilityProps
  } = props;
  const isLargeText = useIsLargeText();

  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="note" color="textMuted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
