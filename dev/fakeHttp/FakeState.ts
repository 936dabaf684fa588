import {EventEmitter} from 'node:events';

import {DAY_MS, HOUR_MS} from '@/domain/time';

import {floorTime, getPlanStartMs} from '../sampleData/time';
import {type Faults, NO_FAULTS} from './faults';

/** What the control routes can change in one fake. Emits `change` when the plans or NOTAMs differ. */
export class FakeState extends EventEmitter<{change: []}> {
  faults: Faults = NO_FAULTS;
  /** Publication time of the amended UUP, if there is one. */
  amendedAtMs: number | null = null;
  /** The newest code for each lower-case email address. */
  readonly signInCodes = new Map<string, string>();
  private sampleTimeMs = Date.now();

  /**
   * The time that plans and NOTAMs are generated for. It follows the clock in steps of an hour,
   * and at 00:00Z and 06:00Z, so the data does not change between two polls.
   */
  getSampleTimeMs(nowMs: number = Date.now()): number {
    const expiryMs = Math.min(
      this.sampleTimeMs + HOUR_MS,
      floorTime(this.sampleTimeMs, DAY_MS) + DAY_MS,
      getPlanStartMs(this.sampleTimeMs) + DAY_MS,
    );
    if (nowMs >= expiryMs) {
      this.sampleTimeMs = nowMs;
      this.amendedAtMs = null;
      this.emit('change');
    }
    return this.sampleTimeMs;
  }

  publishUup(): void {
    this.getSampleTimeMs();
    this.amendedAtMs = Date.now();
    this.emit('change');
  }

  recordSignInCode(email: string, code: string): void {
    this.signInCodes.set(email.toLowerCase(), code);
  }

  reset(): void {
    this.faults = NO_FAULTS;
    this.amendedAtMs = null;
    this.emit('change');
  }
}
