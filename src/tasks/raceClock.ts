import {SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';

/** A smaller error is not worth a write to storage. */
const TOLERANCE_MS = SECOND_MS;

/** The phone's clock, corrected by the server's. */
export class RaceClock implements Clock {
  private readonly phone: Clock;
  private lastReading = -Infinity;
  private setBackMs = 0;
  private correctionMs = 0;

  constructor(phone: Clock) {
    this.phone = phone;
  }

  /** For measuring waits: it never goes back, whatever is done to the phone's clock. */
  steady(): number {
    const reading = this.phone.now();
    this.setBackMs += Math.max(0, this.lastReading - reading);
    this.lastReading = reading;
    return reading + this.setBackMs;
  }

  /** The best guess at the server's time. */
  now(): number {
    return Math.round(this.steady() + this.correctionMs);
  }

  /** The server's time less the phone's. */
  offsetMs(): number {
    this.steady();
    return this.setBackMs + this.correctionMs;
  }

  setOffset(offsetMs: number): void {
    this.correctionMs += offsetMs - this.offsetMs();
  }

  /**
   * The server read its clock between `askedAt` (a `steady` time) and now. Moves the
   * clock by the least that agrees with that, and returns how far.
   */
  correct(serverTime: string, askedAt: number): number {
    const serverAt = Date.parse(serverTime);
    const agreeing = Math.min(
      serverAt - askedAt,
      Math.max(serverAt - this.steady(), this.correctionMs),
    );
    const shiftMs = Math.round(agreeing - this.correctionMs);
    if (Math.abs(shiftMs) < TOLERANCE_MS) {
      return 0;
    }
    this.correctionMs += shiftMs;
    return shiftMs;
  }
}
