import type { Detectors } from '@/ports/detection';

export function createNativeDetectors(): Detectors {
  return {};
}
