import type { Billing } from '@/ports/billing';

export function createNativeBilling(): Billing {
  return {};
}
