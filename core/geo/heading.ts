/** From a phone's magnetic heading to the true bearing of the top of its screen. */
import { model } from 'geomagnetism';
import type { Place } from '../library/records';
import { signedAngle, normalizeDeg } from './angles';

/** Degrees that magnetic north lies east of true north, by the World Magnetic Model. */
export const declinationAt = ({ lat, lon }: Place, now: number): number =>
  model(new Date(now), { allowOutOfBoundsModel: true }).point([lat, lon]).decl;

/** `rotationDeg` is how far clockwise the top of the screen lies from the top of the device. */
export const trueHeading = (magneticDeg: number, declinationDeg: number, rotationDeg: number) =>
  normalizeDeg(magneticDeg + declinationDeg + rotationDeg);

/** A dial's running angle. It takes the short way, so 359° to 1° turns it by 2°. */
export const dialAngle = (previous: number, headingDeg: number) =>
  previous + signedAngle(previous, headingDeg);

export function steeringText(headingDeg: number, bearingDeg: number): string {
  const by = Math.round(signedAngle(headingDeg, bearingDeg));
  if (Math.abs(by) <= 5) return 'straight ahead';
  return `${Math.abs(by)}° to your ${by > 0 ? 'right' : 'left'}`;
}
