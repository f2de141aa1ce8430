/** What the wind does to the walk from the approach start to the stand. */
import { coneOf, type UnlockedHour } from '../forecast/timeline';
import { angleBetween, bearingText, wholeDegree } from '../geo/angles';
import { bearingDeg, distanceM } from '../geo/sphere';
import { approachOf, type Stand } from '../library/records';
import { distanceText, type Display } from '../text/units';
import { inCone } from './cone';

const FEEL_WORDS = {
  face: 'wind in your face',
  across: 'wind across your path',
  back: 'wind at your back: your scent reaches the stand before you do',
  none: 'no steady wind',
};

export interface WalkIn {
  bearingDeg: number;
  distanceM: number;
  /** Null without a wind to judge by. */
  feel: keyof typeof FEEL_WORDS | null;
  /** Every approach ends at the cone's tip, so this is a test of angle and not of distance. */
  scented: boolean;
}

function feelOf(courseDeg: number, fromDeg: number | null): WalkIn['feel'] {
  if (fromDeg === null) return 'none';
  const angle = angleBetween(courseDeg, fromDeg);
  return angle <= 45 ? 'face' : angle >= 135 ? 'back' : 'across';
}

export function walkIn(stand: Stand, hour: UnlockedHour | null): WalkIn | null {
  const start = approachOf(stand);
  if (!start) return null;
  const course = wholeDegree(bearingDeg(start, stand));
  return {
    bearingDeg: course,
    distanceM: distanceM(start, stand),
    feel: hour && feelOf(course, hour.wind.fromDeg),
    scented: hour !== null && inCone(coneOf(hour), wholeDegree(bearingDeg(stand, start))),
  };
}

export const isWalkInRisky = ({ scented, feel }: WalkIn) => scented || feel === 'back';

export function walkInText(walk: WalkIn, display: Display): string {
  const course = `Approach heading ${bearingText(walk.bearingDeg)} for ${distanceText(walk.distanceM, display)}`;
  const text = walk.feel ? `${course}, ${FEEL_WORDS[walk.feel]}` : course;
  return walk.scented
    ? `${text}. Your approach is in the scent cone: once you sit, your scent lies on your own trail`
    : text;
}
