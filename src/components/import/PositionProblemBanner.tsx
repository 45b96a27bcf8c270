import { useMemo, type ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import type { ImportDraft } from '@/services/import/importDraft';
import { detectPositionProblem } from '@/services/import/positionProblem';

interface PositionProblemBannerProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

export function PositionProblemBanner({ draft, onChange }: PositionProblemBannerProps): ReactNode {
  const { table, mapping, project } = draft;
  const problem = useMemo(
    () => detectPositionProblem(table, mapping, project.assets),
    [table, mapping, project],
  );

  function handleSwap(): void {
    onChange({ ...draft, mapping: { ...mapping, lat: mapping.lng, lng: mapping.lat } });
  }

  if (problem === null) return null;
  return problem === 'swapped' ? (
    <Banner
      tone="warning"
      message="The latitude and longitude columns look swapped."
      action={{ label: 'Swap', onPress: handleSwap }}
    />
  ) : (
    <Banner
      tone="danger"
      title="These columns look like projected metres, such as UTM."
      message="Choose columns with latitude and longitude in degrees, or convert the file to WGS84."
    />
  );
}
