import type { TimeOfDay } from '@/domain/time';
import type { Unsubscribe } from '@/lib/signal';

/** The picker is open while it is mounted. It calls exactly one of the two callbacks. */
export type TimePickerProps = {
  title: string;
  initialTime: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onCancel: () => void;
};

export type ConfirmationRequest = {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
};

export type Dialogs = {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
};

export type Haptics = {
  playLightImpact(): void;
};

export type BackButton = {
  /** Sends Android's back presses to `handler`, not to the navigator. The latest handler wins. */
  interceptPresses(handler: () => void): Unsubscribe;
};
