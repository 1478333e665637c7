export type AudioAdapters = object;
