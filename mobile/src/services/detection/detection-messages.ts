import { calculateCost } from '@/domain/charge-schedule';
import type { Prompt } from '@/domain/detection/candidate';
import type { AutoEnd } from '@/domain/detection/state';
import type { Session } from '@/domain/session';
import type { Spot } from '@/domain/spot';
import { joinDetails } from '@/lib/format-text';
import type { Formatter } from '@/lib/formatter';

export const PROMPT_TITLE = 'Did you just park?';

export type Message = { title: string; body: string };

/** Names the detector and the time of its signal. */
export function describeDetection(
  { source, arrivalAt }: Prompt,
  spot: Spot | null,
  formatter: Formatter,
): string {
  const time = formatter.formatTime(arrivalAt);
  switch (source) {
    case 'geofence':
      return `You reached a saved spot at ${time}`;
    case 'wifi':
      return `You joined ${spot?.wifiSsid ? `Wi-Fi “${spot.wifiSsid}”` : 'a spot’s Wi-Fi'} at ${time}`;
    case 'bluetooth':
      return `Your car’s Bluetooth disconnected at ${time}`;
    case 'activity':
      return `You stopped driving at ${time}, then walked`;
  }
}

export function buildPromptMessage(
  prompt: Prompt,
  spot: Spot | null,
  formatter: Formatter,
): Message {
  const body = joinDetails([describeDetection(prompt, spot, formatter), spot?.name]);
  return { title: PROMPT_TITLE, body };
}

export function buildEndReportMessage(
  { source, endedAt }: AutoEnd,
  session: Session,
  formatter: Formatter,
): Message {
  const cause = source === 'bluetooth' ? 'Your car reconnected' : 'You drove away';
  const body = joinDetails([
    `${cause} at ${formatter.formatTime(endedAt)}`,
    session.spotName,
    formatter.formatCost(calculateCost(session, endedAt), session.currency),
  ]);
  return { title: 'Session ended', body };
}
