import type { DocumentAdapters } from '@/types/documentAdapters';

export function createDocumentAdapters(): DocumentAdapters {
  return {};
}
