import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { OutboxSummary } from '@/services/tips/tip-service';

export function useOutboxSummary(): UseQueryResult<OutboxSummary> {
  const { tips } = useServices();
  return useLocalQuery(['tip-outbox'], () => tips.getOutboxSummary());
}
