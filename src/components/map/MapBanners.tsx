import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapTokenBanner } from '@/components/map/MapTokenBanner';
import { ApprovalBanner } from '@/components/member/ApprovalBanner';
import { UnsavedDraftBanner } from '@/components/record/UnsavedDraftBanner';
import { CorruptOutboxBanner } from '@/components/sync/CorruptOutboxBanner';
import { useTheme } from '@/contexts/ThemeContext';
import { useAreSamplesLoaded } from '@/hooks/useRecords';

/** A full-width strip above the map. It has no height while there is nothing to report. */
export function MapBanners(): ReactNode {
  const { colors } = useTheme();
  const areSamplesLoaded = useAreSamplesLoaded();

  return (
    <View style={{ backgroundColor: colors.warningSoft }}>
      <CorruptOutboxBanner />
      {areSamplesLoaded && <UnsavedDraftBanner />}
      <ApprovalBanner />
      <MapTokenBanner />
    </View>
  );
}
