import { add, type Duration } from 'date-fns';
import { tz } from '@date-fns/tz';
import type { Clock } from '../../src/adapters/clock.js';

export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(duration: Duration): void;
}

export function createFakeClock(): FakeClock {
  let currentTime = new Date();
  return {
    now: () => new Date(currentTime),
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceTime(duration) {
      currentTime = new Date(add(currentTime, duration, { in: tz('UTC') }));
    },
  };
}
