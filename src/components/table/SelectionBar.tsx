import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { TextButton } from '@/components/shared/TextButton';
import type { AssetSelection } from '@/components/table/useAssetSelection';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

interface SelectionBarProps {
  selection: AssetSelection;
  /** The rows of the table, to which "Select all" applies. */
  assets: readonly Asset[];
}

export function SelectionBar({ selection, assets }: SelectionBarProps): ReactNode {
  const { selectedIds, selectedAssets, setSelected, stopSelecting } = selection;
  const { colors } = useTheme();
  const areAllSelected = assets.length > 0 && assets.every(({ id }) => selectedIds.has(id));

  return (
    <View style={[styles.bar, { backgroundColor: colors.linkSoft }]}>
      <IconButton icon="close" label="Stop selecting" color="link" onPress={stopSelecting} />
      <AppText variant="heading" aria-live="polite" style={styles.count}>
        {`${formatNumber(selectedAssets.length)} selected`}
      </AppText>
      <TextButton
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => setSelected(assets, !areAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  count: { flex: 1 },
});
