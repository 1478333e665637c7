import type { TipAdapters } from '@/ports/tips';

export function createNativeTipAdapters(): TipAdapters {
  return {};
}
