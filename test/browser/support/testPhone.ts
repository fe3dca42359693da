import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {SECOND_MS} from '../../../core/clock';
import type {LatLon} from '../../../core/geo';
import {calderPoints} from '../../../dev/demo/course';
import {indexCourse} from '../../../dev/simulation/courses';
import {besideRoute} from '../../../dev/simulation/runner';
import type {PhoneState} from '../../../dev/standIns/phoneState';
import type {RawFix} from '../../../src/platform/trackerPorts';

/** The route of the `race` fixture. */
export const route = indexCourse(calderPoints);

export type PhoneOptions = {
  os?: 'android' | 'ios';
  initial?: Partial<PhoneState>;
  /** What follows sweepline:// in the link that opens the app. */
  link?: string;
};

/** The real app and tracker on a stand-in phone, and the runner who carries it. */
export class TestPhone {
  /** Change it at any time. Each 5 s of `passTime` moves the runner and gives a fix. */
  readonly runner = {atM: 0, offRouteM: 0, speedMs: 3, accuracyM: 8, gps: true};
  private readonly deviceId = randomUUID();

  constructor(
    readonly page: Page,
    private readonly os?: PhoneOptions['os'],
  ) {}

  async launch({initial, link = ''}: PhoneOptions) {
    const phone = JSON.stringify({
      os: this.os,
      deviceId: this.deviceId,
      initial,
    });
    await this.page.goto(`/phone.html?${new URLSearchParams({phone, link})}`);
    await expect
      .poll(() => this.page.evaluate(() => 'standIn' in window))
      .toBe(true);
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.page.evaluate(() => window.standIn.phone.kill());
    await this.launch({initial: await this.state()});
  }

  /** Unmounts the React tree, so that only the tracker runs. `restart` mounts it again. */
  lock() {
    return this.page.evaluate(() => window.standIn.lock());
  }

  state() {
    return this.page.evaluate(() => window.standIn.phone.state.getState());
  }

  /** Changes the phone's settings, and comes back to the app. */
  set(change: Partial<PhoneState>) {
    return this.page.evaluate(changed => {
      window.standIn.phone.state.setState(changed);
      document.dispatchEvent(new Event('visibilitychange'));
    }, change);
  }

  storedKeys() {
    return this.page.evaluate(() => Object.keys(localStorage));
  }

  openedLinks() {
    return this.page.evaluate(() => window.standIn.openedLinks);
  }

  /** Gives the fix, ticks the service and waits for the tracker's writes and uploads. */
  tick(fix?: LatLon & Partial<RawFix>) {
    return this.page.evaluate(async reading => {
      const {phone, tracker} = window.standIn;
      if (reading) {
        phone.fix(reading);
      }
      phone.tick();
      await tracker.settled();
    }, fix);
  }

  carryFor(ms: number) {
    const {offRouteM, speedMs, accuracyM, gps} = this.runner;
    this.runner.atM += (speedMs * ms) / SECOND_MS;
    const place = besideRoute(route, this.runner.atM, offRouteM);
    return this.tick(gps ? {...place, speedMs, accuracyM} : undefined);
  }

  button(name: string) {
    return this.page.getByRole('button', {name, exact: true});
  }

  async enterCode(code: string) {
    await this.page
      .getByRole('textbox', {name: 'Registration code'})
      .fill(code);
    await this.button('Join').click();
  }

  /** From Join to Tracking Home. */
  async join(code: string) {
    await this.enterCode(code);
    await this.button('This is me').click();
    await this.button('Continue').click();
    await expect(this.button('START TRACKING')).toBeVisible();
  }

  async startTracking(code: string) {
    await this.join(code);
    await this.button('START TRACKING').click();
    await expect(this.button('STOP')).toBeVisible();
    await this.page.evaluate(() => window.standIn.tracker.settled());
  }

  /** The hold is a gesture, so it takes three real seconds. */
  async holdSos() {
    await this.button('SOS').hover();
    await this.page.mouse.down();
    await expect(
      this.page.getByText(/^(Sending…|Committee alerted|Not sent)/).first(),
    ).toBeVisible();
    await this.page.mouse.up();
  }
}
