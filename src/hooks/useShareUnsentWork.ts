import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { buildUnsentWorkFile } from '@/services/export/unsentWork';

/** Shares pending and rejected writes with their photos. It needs no access to the project. */
export function useShareUnsentWork(): { run: () => void; isRunning: boolean } {
  const project = useOpenProject();
  const { shareFile } = useAdapters();

  return useAction(async () => shareFile(await buildUnsentWorkFile(project)));
}
