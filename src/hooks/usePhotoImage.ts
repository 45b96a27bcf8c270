import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { loadPhotoImage, type ImageProblem } from '@/services/photos/loadPhotoImage';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';

const BASE_POLL_INTERVAL_MS = 500;
const MAX_POLL_INTERVAL_MS = 30_000;

/** Both `uri` and `problem` are undefined while the image loads. */
export function usePhotoImage(photo: PhotoDraft): {
  uri?: string;
  problem?: ImageProblem;
  reloadImage: () => void;
} {
  const project = useOpenProject();
  const isOnline = useIsOnline();
  // The file moves to another directory when its upload completes.
  const isUnsent = useStore(project.photoFiles.unsentIds, (ids) => ids.has(photo.id));

  const { data, refetch } = useQuery({
    queryKey: ['photoImage', photo.id, { isOnline, isUnsent }],
    queryFn: () => loadPhotoImage(project, photo),
    placeholderData: keepPreviousData,
    // The server sends no live notice when an image arrives.
    refetchInterval: ({ state }) =>
      state.data?.problem === 'notUploaded' &&
      Math.min(BASE_POLL_INTERVAL_MS * 2 ** state.dataUpdateCount, MAX_POLL_INTERVAL_MS),
  });

  return { ...data, reloadImage: () => void refetch() };
}
