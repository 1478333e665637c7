import type { Prompt } from '@/domain/detection/candidate';
import type { DetectionEffect } from '@/domain/detection/effects';
import type { ParkingTerms } from '@/domain/parking-terms';
import { createSession } from '@/domain/session';
import type { Spot } from '@/domain/spot';
import { Formatter } from '@/lib/formatter';
import type { Adapters } from '@/ports/adapters';
import type { NotificationData } from '@/ports/notifications';
import type { Repositories } from '@/repositories/create-repositories';

import { buildEndReportMessage, buildPromptMessage, type Message } from './detection-messages';

/** Away from a saved spot the rates are unknown until the driver enters them in Session Start. */
const UNKNOWN_TERMS: Omit<ParkingTerms, 'currency'> = {
  tariff: { kind: 'hourly', hourlyRate: 0, firstHourRate: null, dailyMax: null },
  graceMin: 0,
  minStayMin: 0,
  walkDurationMin: 0,
  maxStayMin: null,
};

/** Performs the reducer's effects. Call it inside a commit. */
export class EffectRunner {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
  ) {}

  /** Writes come first, so a failed one notifies nobody. A failed notification undoes no write. */
  async runEffects(effects: DetectionEffect[]): Promise<void> {
    for (const effect of effects) await this.writeRows(effect);
    for (const effect of effects) {
      await this.updateNotification(effect).catch((error: unknown) =>
        this.adapters.logger.logError(`Detection effect ${effect.kind} failed`, error),
      );
    }
  }

  private async writeRows(effect: DetectionEffect): Promise<void> {
    switch (effect.kind) {
      case 'save_session':
        return this.repositories.sessions.saveSession(effect.session);
      case 'schedule_prompt':
        return this.saveDetectedSession(effect.prompt);
      case 'discard_session':
        return this.repositories.detection.deleteDetectedSession(effect.sessionId);
      case 'cancel_prompt': {
        const id = buildNotificationId({ kind: 'park_prompt', sessionId: effect.sessionId });
        return this.repositories.alertLogs.deleteIfPending(id, this.adapters.clock.getNow());
      }
    }
  }

  private async updateNotification(effect: DetectionEffect): Promise<void> {
    const formatter = new Formatter(this.adapters.getLocale());
    switch (effect.kind) {
      case 'schedule_prompt': {
        const { prompt } = effect;
        const message = buildPromptMessage(prompt, await this.findSpot(prompt), formatter);
        const data = { kind: 'park_prompt', sessionId: prompt.sessionId } as const;
        return this.scheduleNotification(data, prompt.promptAt, message);
      }
      case 'schedule_end_report': {
        const { autoEnd, session } = effect;
        const message = buildEndReportMessage(autoEnd, session, formatter);
        const data = { kind: 'auto_end', sessionId: session.id } as const;
        return this.scheduleNotification(data, autoEnd.reportAt, message);
      }
      case 'cancel_prompt':
        return this.cancelNotification({ kind: 'park_prompt', sessionId: effect.sessionId });
      case 'cancel_end_report':
        return this.cancelNotification({ kind: 'auto_end', sessionId: effect.sessionId });
    }
  }

  private async saveDetectedSession(prompt: Prompt): Promise<void> {
    const { sessions, settings, alertLogs } = this.repositories;
    const { sessionId, source, arrivalAt, promptAt } = prompt;
    const spot = await this.findSpot(prompt);
    const terms = spot ?? { ...UNKNOWN_TERMS, currency: (await settings.getSettings()).currency };
    const session = createSession(sessionId, { terms, spot, source, arrivalAt }, promptAt);
    await sessions.saveSession({ ...session, ...prompt.position, state: 'detected' });

    const data = { kind: 'park_prompt', sessionId } as const;
    const id = buildNotificationId(data);
    await alertLogs.saveLog({ ...data, id, firedAt: promptAt, boundaryAt: null });
  }

  private async findSpot({ spotId }: Prompt): Promise<Spot | null> {
    return spotId === null ? null : this.repositories.spots.findById(spotId);
  }

  private scheduleNotification(
    data: NotificationData,
    at: number,
    { title, body }: Message,
  ): Promise<void> {
    return this.adapters.alertScheduler.schedule(buildNotificationId(data), at, title, body, data);
  }

  private cancelNotification(data: NotificationData): Promise<void> {
    return this.adapters.alertScheduler.cancel(buildNotificationId(data));
  }
}

function buildNotificationId({ kind, sessionId }: NotificationData): string {
  return `${kind}:${sessionId}`;
}
