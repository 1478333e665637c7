import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/query-content';
import { Screen, ScreenScroll } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { DetectionBadge } from '@/features/detection/components/detection-badge';
import { DetectionNotice } from '@/features/detection/components/detection-notice';
import { SpotSuggestions } from '@/features/home/components/spot-suggestions';
import { StartCard } from '@/features/home/components/start-card';
import { UnreviewedSessionNotice } from '@/features/home/components/unreviewed-session-notice';
import type { PaymentRequestParams } from '@/features/payment/components/pay-button';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { SessionPage } from '@/features/session/pages/session-page';
import { NearbyTipsCard } from '@/features/tips/components/nearby-tips-card';

/** Shows Session while one is active, and the ways to start one otherwise. */
export function HomePage(_props: StaticScreenProps<PaymentRequestParams>): ReactNode {
  const sessionQuery = useActiveSession();
  if (sessionQuery.data)
    return <SessionPage key={sessionQuery.data.id} session={sessionQuery.data} />;
  if (sessionQuery.isPending) return <Screen />;

  return (
    <Screen>
      <TabHeader overline="Fivetill" title="Ready to park" accessory={<DetectionBadge />} />
      <ScreenScroll>
        {sessionQuery.isError ? (
          <QueryFallback query={sessionQuery} />
        ) : (
          <>
            <UnreviewedSessionNotice />
            <DetectionNotice />
            <StartCard />
            <SpotSuggestions />
            <NearbyTipsCard />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
