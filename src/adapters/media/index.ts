import type { MediaAdapters } from '@/types/mediaAdapters';

export function createMediaAdapters(): MediaAdapters {
  return {};
}
