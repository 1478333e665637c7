import type { FakeTipAdapters } from '../fakes/tips/fake-tip-adapters';

export function createDevTipAdapters(fakes: FakeTipAdapters): FakeTipAdapters {
  return fakes;
}
