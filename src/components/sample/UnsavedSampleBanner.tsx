import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { getSampleDraftName, hasInput, loadFormDraft } from '@/services/records/formDraft';
import { runInBackground } from '@/utils/errors';
import { formatRelativeDay } from '@/utils/formatDate';

interface UnsavedSampleBannerProps {
  assetId: string;
  onOpen: () => void;
}

/** Leads to the draft that an interrupted form left for this asset. */
export function UnsavedSampleBanner({ assetId, onOpen }: UnsavedSampleBannerProps): ReactNode {
  const project = useOpenProject();
  const [startedAt, setStartedAt] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const loading = loadFormDraft(project, getSampleDraftName(assetId));
      runInBackground(loading.then((draft) => hasInput(draft) && setStartedAt(draft.startedAt)));
      return () => setStartedAt(null);
    }, [project, assetId]),
  );
  if (startedAt === null) return null;

  return (
    <Banner
      tone="info"
      icon="edit-note"
      title="Unsaved sample."
      message={`You started it ${formatRelativeDay(startedAt)}.`}
      action={{ label: 'Open', onPress: onOpen }}
    />
  );
}
