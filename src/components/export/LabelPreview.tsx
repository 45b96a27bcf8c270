import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import { encodeDataMatrix } from '@/services/labels/dataMatrix';
import type { LabelledAsset } from '@/services/labels/labelSheet';
import { LIGHT_COLORS } from '@/theme/colors';
import { RADIUS, SPACING, SUBTLE_SHADOW } from '@/theme/metrics';

const SYMBOL_SIZE_PX = 104;

interface LabelPreviewProps {
  asset: LabelledAsset;
  projectName: string;
}

/** One label as it prints, so it is light in both themes. */
export function LabelPreview({ asset, projectName }: LabelPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { size, path } = useMemo(() => encodeDataMatrix(asset.code), [asset.code]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Label for ${asset.name}, ${asset.code}`}
      style={[styles.backdrop, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={styles.label}>
        <Svg width={SYMBOL_SIZE_PX} height={SYMBOL_SIZE_PX} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={LIGHT_COLORS.text} />
        </Svg>
        <ThemeContext value="light">
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={2}>
              {asset.code}
            </AppText>
            {asset.name !== asset.code && (
              <AppText variant="note" numberOfLines={4}>
                {asset.name}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {projectName}
            </AppText>
          </View>
        </ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', padding: SPACING.xl, borderRadius: RADIUS.card },
  label: {
    width: 264,
    minHeight: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SUBTLE_SHADOW,
  },
  text: { flex: 1, gap: 2 },
});
