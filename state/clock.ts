/** The present, to the minute. Components select from it, so a tick redraws only what it changes. */
import { create } from 'zustand';
import { MINUTE } from '@/core/time/zone';

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

export const useClock = create<number>(thisMinute);

export function readClock(): number {
  useClock.setState(thisMinute());
  return useClock.getState();
}

/** Looks every second, because the clock can be set at any time. Returns a function that stops it. */
export function runClock(): () => void {
  readClock();
  const timer = setInterval(readClock, 1000);
  return () => clearInterval(timer);
}
