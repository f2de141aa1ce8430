/** The app's links. Notifications and widgets outlive a release, so these never change shape. */
import { isInstant } from '../util/validators';
import { iso } from '../time/zone';

export const SCHEME = 'standwind';

const hour = (at?: number | null) => (typeof at === 'number' ? (`?at=${iso(at)}` as const) : '');

export const links = {
  home: '/',
  whichStand: '/which-stand',
  alerts: '/alerts',
  settings: '/settings',
  upgrade: '/upgrade',
  import: '/import',
  privacy: '/privacy',
  newSpot: '/spots/new',
  spot: (id: string, at?: number | null) => `/spots/${id}${hour(at)}` as const,
  editSpot: (id: string) => `/spots/${id}/edit` as const,
  hourly: (id: string, at?: number | null) => `/spots/${id}/hourly${hour(at)}` as const,
  sky: (id: string, date: string) => `/spots/${id}/sky?date=${date}` as const,
  newStand: (spotId: string) => `/spots/${spotId}/stands/new` as const,
  stand: (id: string, at?: number | null) => `/stands/${id}${hour(at)}` as const,
  editStand: (id: string) => `/stands/${id}/edit` as const,
  score: (id: string, at?: number | null) => `/stands/${id}/score${hour(at)}` as const,
} as const;

type LinkOf<T> = T extends (...args: never[]) => infer Made ? Made : T;

/** Any of them. The router's generated types check that each has a route. */
export type Link = LinkOf<(typeof links)[keyof typeof links]>;

/** The instant in a link's `at`. An unescaped "+" in its offset arrives as a space. */
export function linkedInstant(at: unknown): number | null {
  const text = typeof at === 'string' ? at.replace(' ', '+') : at;
  return isInstant(text) && /^(19|20|21)/.test(text) ? Date.parse(text) : null;
}
