export type MediaAdapters = object;
