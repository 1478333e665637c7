export type TipAdapters = object;
