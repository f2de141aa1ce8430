/** The app's links. Notifications and widgets outlive a release, so these never change shape. */
import { isInstant } from '../util/validators';
import { iso } from '../time/zone';

export const SCHEME = 'standwind';

const hour = (at?: number | null) => (typeof at === 'number' ? `?at=${iso(at)}` : '');

export const links = {
  home: '/',
  upgrade: '/upgrade',
  import: '/import',
  privacy: '/privacy',
  newSpot: '/spots/new',
  spot: (id: string, at?: number | null) => `/spots/${id}${hour(at)}`,
  editSpot: (id: string) => `/spots/${id}/edit`,
  hourly: (id: string, at?: number | null) => `/spots/${id}/hourly${hour(at)}`,
  sky: (id: string, date: string) => `/spots/${id}/sky?date=${date}`,
  newStand: (spotId: string) => `/spots/${spotId}/stands/new`,
  stand: (id: string, at?: number | null) => `/stands/${id}${hour(at)}`,
  editStand: (id: string) => `/stands/${id}/edit`,
  score: (id: string, at?: number | null) => `/stands/${id}/score${hour(at)}`,
};

/** The instant in a link's `at`. An unescaped "+" in its offset arrives as a space. */
export function linkedInstant(at: unknown): number | null {
  const text = typeof at === 'string' ? at.replace(' ', '+') : at;
  return isInstant(text) && /^(19|20|21)/.test(text) ? Date.parse(text) : null;
}
