import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapTokenBanner } from '@/components/map/MapTokenBanner';
import { ApprovalBanner } from '@/components/member/ApprovalBanner';
import { UnsavedDraftBanner } from '@/components/record/UnsavedDraftBanner';
import { useTheme } from '@/contexts/ThemeContext';

/** A full-width strip above the map. It has no height while there is nothing to report. */
export function MapBanners(): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={{ backgroundColor: colors.warningSoft }}>
      <UnsavedDraftBanner />
      <ApprovalBanner />
      <MapTokenBanner />
    </View>
  );
}
