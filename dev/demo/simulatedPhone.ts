import type {AxiosInstance} from 'axios';
import type {Participant} from '../../core/api/participants';
import type {RedeemAnswer} from '../../core/api/phone';
import {MAX_BATCH_POINTS} from '../../core/api/points';
import type {LocationPoint} from '../../core/api/points';
import type {ReadinessReport} from '../../core/api/readiness';
import {MINUTE_MS} from '../../core/clock';
import {READY_REPORT} from '../simulation/readiness';
import type {Part} from './cast';
import {demoClient} from './client';
import type {DemoStep} from './script';

/** Older points are downsampled for a fast start-up, except at rest: the not-moving rule needs those. */
const FULL_TRAIL_MS = 5 * MINUTE_MS;
const DOWNSAMPLING_FACTOR = 5;

/** Plays a script against the HTTP API. */
export class SimulatedPhone {
  private readonly queue: LocationPoint[] = [];

  private constructor(
    private readonly api: AxiosInstance,
    private readonly steps: DemoStep[],
  ) {}

  static async join(
    serverUrl: string,
    {bib, code}: Participant,
    part: Part,
    steps: DemoStep[],
  ): Promise<SimulatedPhone> {
    const {data} = await demoClient(serverUrl).post<RedeemAnswer>(
      '/codes/redeem',
      {code, deviceId: `simulated-${bib}`},
    );
    const api = demoClient(serverUrl, data.token);
    await api.put('/me/readiness', {
      ...READY_REPORT,
      os: Number(bib) % 3 === 0 ? 'ios' : 'android',
      battery: part.batteryNow ?? 100 - (Number(bib) % 30),
      ...part.phoneSettings,
    } satisfies ReadinessReport);
    return new SimulatedPhone(api, steps);
  }

  async sendDueSteps(now: number): Promise<void> {
    while (this.steps.length > 0 && this.steps[0].at <= now) {
      const step = this.steps.shift()!;
      if (step.kind === 'upload') {
        const isLast = this.steps[0]?.kind !== 'upload';
        const isRecent = isLast || now - step.at < FULL_TRAIL_MS;
        this.queue.push(
          ...step.body.items.filter(
            ({seq, speedMs}) =>
              isRecent || speedMs === 0 || seq % DOWNSAMPLING_FACTOR === 1,
          ),
        );
      } else {
        await this.upload();
        await this.press(step);
      }
    }
    await this.upload();
  }

  private async upload(): Promise<void> {
    while (this.queue.length > 0) {
      const items = this.queue.slice(0, MAX_BATCH_POINTS);
      await this.api.post('/points', {items});
      this.queue.splice(0, items.length);
    }
  }

  private press(step: Exclude<DemoStep, {kind: 'upload'}>): Promise<unknown> {
    switch (step.kind) {
      case 'start':
        return this.api.patch('/me', {state: 'tracking'});
      case 'stop':
        return this.api.patch('/me', {
          state: 'stopped',
          withdrawing: step.withdrawing,
        });
      case 'sos':
        return this.api.post('/alerts', {});
    }
  }
}
