import { Signal } from '@/lib/signal';
import type { NotificationResponse } from '@/ports/notifications';

import type { Destination } from './destination';
import type { DetectionService } from './detection/detection-service';
import type { SessionService } from './session-service';

/** Performs the action of a notification response and selects the screen to show for it. */
export class NotificationRouter {
  readonly destinationQueued = new Signal();
  /** Queued because on a cold start the response arrives before the navigator is ready. */
  private queuedDestination: Destination | null = null;

  constructor(
    private readonly sessions: SessionService,
    private readonly detection: DetectionService,
  ) {}

  async handleResponse(response: NotificationResponse): Promise<void> {
    const isFromDetection = response.kind === 'park_prompt' || response.kind === 'auto_end';
    const destination = isFromDetection
      ? await this.detection.handleNotificationResponse(response)
      : await this.performAlertAction(response);
    this.queueDestination(destination);
  }

  queueDestination(destination: Destination | null): void {
    if (!destination) return;
    this.queuedDestination = destination;
    this.destinationQueued.emit();
  }

  /** Returns the queued destination once. */
  takeDestination(): Destination | null {
    const destination = this.queuedDestination;
    this.queuedDestination = null;
    return destination;
  }

  private async performAlertAction(response: NotificationResponse): Promise<Destination | null> {
    const { action, sessionId } = response;
    const activeSession = await this.sessions.findActiveSession();
    if (activeSession?.id !== sessionId) return null;

    if (action === 'end') {
      await this.sessions.endSession(sessionId);
      return { kind: 'summary', sessionId };
    }
    if (action === 'stay_longer') {
      await this.sessions.updateSession(sessionId, { plannedLeaveAt: null });
    }
    return { kind: action === 'pay' ? 'payment' : 'home' };
  }
}
