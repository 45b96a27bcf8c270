import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useProjectName } from '@/hooks/useProjectSummary';
import { buildFileName } from '@/services/export/fileName';
import type { Photo } from '@/types/records';

/** Returns a function that opens the share sheet with the decrypted JPEG of `photo`. */
export function useSharePhoto(): (photo: Photo) => void {
  const { photoFiles } = useOpenProject();
  const { shareFile } = useAdapters();
  const projectName = useProjectName();

  const share = useAction(async (photo: Photo) => {
    const { bytes } = await photoFiles.readImage(photo);
    const name = buildFileName(projectName, 'photo', 'jpg');
    await shareFile({ name, mimeType: 'image/jpeg', bytes });
  });
  return share.run;
}
