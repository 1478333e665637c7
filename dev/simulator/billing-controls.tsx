import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';

import { ControlButton, ControlGroup, type ControlsProps } from './controls';
import { BILLING_OUTCOMES } from '../fakes/fake-billing';

export function BillingControls({ device: { billing } }: ControlsProps): ReactNode {
  const account = useStore(billing.account);
  const isOwned = account.ownership === 'owned';

  return (
    <ControlGroup title="Store billing">
      {BILLING_OUTCOMES.map((outcome) => (
        <Chip
          key={outcome}
          label={outcome}
          isSelected={outcome === account.outcome}
          onPress={() => billing.account.setState({ outcome })}
        />
      ))}
      <Chip
        role="checkbox"
        label="Already bought"
        isSelected={isOwned}
        onPress={() => billing.account.setState({ ownership: isOwned ? 'not_owned' : 'owned' })}
      />
      {account.ownership === 'pending' && (
        <ControlButton label="Approve purchase" onPress={() => billing.approvePurchase()} />
      )}
    </ControlGroup>
  );
}
