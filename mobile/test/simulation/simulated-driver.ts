import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';
import fc from 'fast-check';

import type { Spot } from '@/domain/spot';
import { HOUR_MS, MINUTE_MS, SECOND_MS, setTimeOfDay } from '@/domain/time';

import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';
import { customTariffArbitrary, hourlyTariffArbitrary } from '../support/arbitraries';
import { buildTerms } from '../support/builders';

export const HOME_POSITION = { ...GARAGE_POSITION, lat: GARAGE_POSITION.lat - 0.05 };

/** Parks once a day, and uses the app and the phone at random while parked. */
export class SimulatedDriver {
  /** What really happened, to compare with History. */
  readonly stays: { id: string; arrivalAt: number; endedAt: number }[] = [];
  private sessionId = '';
  private arrivalAt = 0;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly random: Random,
    private readonly spot: Spot,
  ) {}

  async simulateDay(dayAt: number) {
    const { phone, random } = this;
    const nextMorningAt = setTimeOfDay(dayAt, '05:00', 1);
    const isClockChangeTonight = nextMorningAt - setTimeOfDay(dayAt, '05:00') !== 24 * HOUR_MS;
    const isOvernight = isClockChangeTonight || random.pickBoolean(10);
    await phone.advanceBy(setTimeOfDay(dayAt, isOvernight ? '19:00' : '09:00') - phone.getNow());

    await this.driveToSpot();
    await this.startSession();
    const departureAt = isOvernight
      ? nextMorningAt
      : phone.getNow() + random.pickInteger(20, 540) * MINUTE_MS;
    while (phone.getNow() < departureAt) {
      await phone.advanceBy(random.pickInteger(40, 4800) * SECOND_MS);
      await this.performRandomEvent();
    }
    await this.leaveSpot();
  }

  private async driveToSpot() {
    const { geofence, bluetooth, motion } = this.phone.device.detectors;
    await bluetooth.setConnected(true);
    await motion.setActivity('driving');
    await this.phone.advanceBy(this.random.pickInteger(600, 2400) * SECOND_MS);
    await geofence.moveTo(GARAGE_POSITION);
    await bluetooth.setConnected(false);
    await motion.setActivity('walking');
    await this.phone.advanceBy(4 * MINUTE_MS);
  }

  private async startSession() {
    const { phone, random, spot } = this;
    await phone.device.lifecycle.enterForeground();
    const { prompt } = await phone.services.detection.getStatus();
    const isPromptAccepted = prompt !== null && random.pickBoolean(70);
    const { detection } = isPromptAccepted
      ? await phone.services.detection.acceptPrompt(prompt.sessionId, random.pickBoolean(20))
      : {};

    const terms = buildTerms({
      tariff: random.sampleArbitrary(fc.oneof(hourlyTariffArbitrary, customTariffArbitrary)),
      graceMin: random.pickItem([0, 0, 10, 15, 60]),
      minStayMin: random.pickItem([0, 0, 0, 120]),
      maxStayMin: random.pickItem([null, null, 120]),
    });
    this.arrivalAt = detection?.arrivalAt ?? phone.getNow();
    const draft = { spot, terms, arrivalAt: this.arrivalAt, source: detection?.source };
    this.sessionId = (await phone.services.sessions.startSession(draft, detection?.sessionId)).id;
  }

  private async performRandomEvent() {
    const { phone, random } = this;
    const performEvent = random.pickItem([
      () => this.editSession(),
      () => this.editSession(),
      () => this.pressStayingLonger(),
      () => this.fetchBagFromCar(),
      () => this.rideBus(),
      () => phone.restartApp(random.pickBoolean(30)),
      () => phone.device.detectors.geofence.replayStates(),
    ]);
    phone.device.state.setState({ isSchedulerFailing: random.pickBoolean(15) });
    await performEvent();
    phone.device.state.setState({ isSchedulerFailing: false });
  }

  private async editSession() {
    const { phone, random, sessionId } = this;
    await phone.device.lifecycle.enterForeground();
    const { sessions, settings } = phone.services;
    const laterAt = phone.getNow() + random.pickInteger(1, 240) * MINUTE_MS;
    const applyEdit = random.pickItem([
      () => {
        this.arrivalAt -= random.pickInteger(1, 57) * MINUTE_MS;
        return sessions.updateSession(sessionId, { arrivalAt: this.arrivalAt });
      },
      () =>
        sessions.updateSession(sessionId, {
          plannedLeaveAt: random.pickItem([laterAt, laterAt, null]),
        }),
      () => sessions.updateSession(sessionId, { paidUntilAt: laterAt }),
      () => sessions.updateSession(sessionId, { walkDurationMin: random.pickInteger(0, 30) }),
      () => sessions.updateSession(sessionId, { isMuted: random.pickBoolean(30) }),
      () => sessions.updateSession(sessionId, { paidAt: random.pickItem([phone.getNow(), null]) }),
      () => settings.updateSettings({ leadMin: random.pickInteger(1, 15) }),
      () => sessions.endSession(sessionId).then(() => sessions.resumeSession(sessionId)),
    ]);
    await applyEdit();
  }

  private async pressStayingLonger() {
    const { notifications } = this.phone.device;
    const alert = notifications.displayed.getState().find(({ data }) => data.kind === 'plan_leave');
    if (alert) await notifications.sendResponse(alert, 'stay_longer');
  }

  private async fetchBagFromCar() {
    const { bluetooth } = this.phone.device.detectors;
    await bluetooth.setConnected(true);
    await this.phone.advanceBy(MINUTE_MS);
    await bluetooth.setConnected(false);
  }

  private async rideBus() {
    const { geofence, motion } = this.phone.device.detectors;
    await geofence.moveTo(HOME_POSITION);
    await motion.setActivity('driving');
    await this.phone.advanceBy(10 * MINUTE_MS);
    await motion.setActivity('walking');
    await geofence.moveTo(GARAGE_POSITION);
  }

  private async leaveSpot() {
    const { phone, random, sessionId } = this;
    const { geofence, bluetooth, motion } = phone.device.detectors;
    await phone.advanceBy(5 * MINUTE_MS);
    this.stays.push({ id: sessionId, arrivalAt: this.arrivalAt, endedAt: phone.getNow() });

    if (random.pickBoolean(40)) await phone.services.sessions.endSession(sessionId);
    if (random.pickBoolean(50)) await bluetooth.setConnected(true);
    await motion.setActivity('driving');
    await phone.advanceBy(20 * MINUTE_MS);
    await geofence.moveTo(HOME_POSITION);
    await bluetooth.setConnected(false);
    await motion.setActivity('walking');
  }
}
