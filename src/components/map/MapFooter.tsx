import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyChip } from '@/components/location/AccuracyChip';
import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { AppText } from '@/components/shared/AppText';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocation } from '@/hooks/useLocation';
import { usePreferences } from '@/hooks/usePreferences';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset, describeAssetOffset } from '@/services/assets/describeAsset';
import { toLngLat } from '@/services/geo/coordinates';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { findNearestAsset } from '@/services/map/nearestAsset';
import { MAX_CHROME_FONT_SCALE, SIZE, SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';

const EDITOR_REASON = 'It is needed to position records and to navigate.';
const VIEWER_REASON = 'It is needed to show where you are and to navigate.';

/** The nearest of `assets` and the GPS accuracy or, without permission, the reason to grant it. */
export function MapFooter({ assets }: { assets: readonly Asset[] }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { units } = usePreferences();
  const { permission, fix } = useLocation();
  const canCreate = usePermission('create');
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const nearest = useMemo(() => fix && findNearestAsset(assets, toLngLat(fix)), [assets, fix]);

  if (permission !== 'granted') {
    return (
      <View style={[styles.permission, { backgroundColor: colors.surface }]}>
        <LocationPermissionBanner reason={canCreate ? EDITOR_REASON : VIEWER_REASON} />
      </View>
    );
  }

  return (
    <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {fix && nearest ? (
        <Touchable
          onPress={() => navigation.navigate('AssetDetail', { assetId: nearest.id })}
          style={styles.nearest}
        >
          <MarkerDot color={nearest.color ?? defaultColor} size={14} />
          <FooterText
            caption={`Nearest · ${describeAssetOffset(fix, nearest, units)}`}
            text={describeAsset(nearest)}
          />
        </Touchable>
      ) : (
        <FooterText caption="Your position" text={fix ? formatCoordinates(fix) : 'Searching…'} />
      )}
      <AccuracyChip accuracyM={fix?.accuracyM ?? null} />
    </View>
  );
}

function FooterText({ caption, text }: { caption: string; text: string }): ReactNode {
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <View style={styles.text}>
      <AppText {...lineProps} variant="caption" color="textMuted">
        {caption}
      </AppText>
      <AppText {...lineProps} variant="bodyStrong" ellipsizeMode="middle">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  permission: { padding: SPACING.sm },
  footer: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
  nearest: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
