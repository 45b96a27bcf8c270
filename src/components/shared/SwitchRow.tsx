import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/shared/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/metrics';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it can be hit with a glove. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.link : colors.border },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: isOn ? colors.surface : colors.textMuted }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
