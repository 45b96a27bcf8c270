import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsyncedBadge } from '@/components/record/UnsyncedBadge';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { usePreferences } from '@/hooks/usePreferences';
import { describeAssetPosition } from '@/services/assets/describeAsset';
import { SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';

/** The header truncates a longer name on a small phone. */
const MAX_HEADER_NAME_LENGTH = 18;

export function AssetSummary({ asset }: { asset: Asset }): ReactNode {
  const { units } = usePreferences();

  return (
    <View style={styles.summary}>
      {asset.name.length > MAX_HEADER_NAME_LENGTH && (
        <AppText variant="heading">{asset.name}</AppText>
      )}
      <View style={styles.positionRow}>
        <Icon name="place" size={18} color="textMuted" />
        <AppText variant="caption" color="textMuted" selectable style={styles.position}>
          {describeAssetPosition(asset, units)}
        </AppText>
        <UnsyncedBadge recordId={asset.id} />
      </View>
      {asset.notes ? <AppText selectable>{asset.notes}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  positionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  position: { flex: 1 },
});
