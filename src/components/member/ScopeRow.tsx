import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SegmentedControl, type SegmentOption } from '@/components/shared/SegmentedControl';
import { Touchable } from '@/components/shared/Touchable';
import { SIZE, SPACING } from '@/theme/metrics';

interface ScopeRowProps<Limit> {
  title: string;
  /** The alternative to All. */
  limit: SegmentOption<Limit>;
  value: Limit | 'all';
  onChange: (value: Limit | 'all') => void;
  /** A link under the title. */
  link?: { label: string; onPress: () => void } | false;
}

export function ScopeRow<const Limit>({
  title,
  limit,
  value,
  onChange,
  link,
}: ScopeRowProps<Limit>): ReactNode {
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;

  return (
    <View style={styles.row}>
      {link ? (
        <Touchable
          aria-label={link.label}
          onPress={link.onPress}
          style={[styles.label, styles.link]}
        >
          {titleText}
          <AppText variant="captionStrong" color="link">
            {link.label}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.label}>{titleText}</View>
      )}
      <SegmentedControl<Limit | 'all'>
        label={title}
        options={[{ value: 'all', label: 'All' }, limit]}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    padding: SPACING.sm,
  },
  label: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  link: { minHeight: SIZE.touchTarget },
  control: { minWidth: '53%' },
});
