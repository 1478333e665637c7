import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import type { PermissionKind, PermissionStatus } from '@/domain/permission';
import type { OnboardingStep } from '@/features/onboarding/onboarding-steps';
import { useAction } from '@/hooks/use-action';
import { usePermissions } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { PERMISSION_FAILED_MESSAGE } from '@/hooks/use-request-permission';

type Props = { step: OnboardingStep; onContinue: () => Promise<void> };

/** Requests the step's permissions one at a time, and continues once all are granted. */
export function StepActions({ step, onContinue }: Props): ReactNode {
  const { permissions } = useServices();
  const statuses = usePermissions();
  const missingKind = step.permissionKinds.find((kind) => statuses[kind] !== 'granted');

  const requestAction = useAction(async (kind: PermissionKind) => {
    await permissions.requestPermission(kind);
    const newStatuses = await permissions.getStatuses();
    if (step.permissionKinds.every((required) => newStatuses[required] === 'granted'))
      await onContinue();
  }, PERMISSION_FAILED_MESSAGE);

  if (step.permissionKinds.length === 0)
    return <Button label={step.buttonLabel} onPress={onContinue} />;
  if (!missingKind) {
    return (
      <>
        <AppText variant="label" color="success" align="center">
          You’ve allowed this.
        </AppText>
        <Button label="Continue" onPress={onContinue} />
      </>
    );
  }

  const { label = step.buttonLabel, hint } = describeRequest(missingKind, statuses[missingKind]);
  return (
    <>
      {hint !== undefined && (
        <AppText variant="label" color="warning" align="center">
          {hint}
        </AppText>
      )}
      <Button label={label} onPress={() => requestAction.run(missingKind)} />
      <Button label="Skip" variant="plain" size="compact" onPress={onContinue} />
    </>
  );
}

function describeRequest(
  kind: PermissionKind,
  status: PermissionStatus,
): { label?: string; hint?: string } {
  if (status === 'blocked')
    return { label: 'Open settings', hint: 'This is turned off in your phone’s settings.' };
  if (kind === 'exactAlarms') {
    return {
      label: 'Allow on-time alerts',
      hint: 'One more: without “Alarms & reminders”, alerts can be late.',
    };
  }
  return status === 'denied' ? { hint: 'Not allowed. You can change this later in Settings.' } : {};
}
