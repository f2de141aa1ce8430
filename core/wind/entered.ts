/** A wind that the hunter feels or has read elsewhere. It speaks for the present only. */
import type { Air } from '../forecast/timeline';
import { formReader } from '../forms/form';
import { wholeDegree } from '../geo/angles';
import { isNumber, isString, objectWith } from '../util/validators';
import { refuse, type Result } from '../util/result';
import { HOUR, type Span } from '../time/zone';
import { readDegrees, readSpeed } from '../forms/fields';
import type { Display } from '../text/units';
import { scentCone } from './cone';
import { CALM_BELOW_KMH, windView, type WindReading } from './view';

export interface EnteredWind extends WindReading {
  spotId: string;
  enteredAt: number;
}

export interface WindDraft {
  direction: string;
  speed: string;
  gust: string;
}

export const isEnteredWind = objectWith<EnteredWind>({
  spotId: isString,
  enteredAt: isNumber,
  windFromDeg: (value) => value === null || isNumber(value),
  windSpeedKmh: isNumber,
  gustKmh: (value) => value === null || isNumber(value),
});

export const ENTERED_WIND_MIGRATIONS = [];

export const lifeOf = ({ enteredAt }: EnteredWind): Span => ({
  start: enteredAt,
  end: enteredAt + HOUR,
});

export function airOf(entered: WindReading): Air {
  const wind = windView(entered);
  return { wind, cone: scentCone(wind) };
}

export interface WindDraftReading {
  /** Null until the draft is a whole wind: a speed, and a direction unless it is calm. */
  wind: WindReading | null;
  errors: Partial<WindDraft>;
}

export function readWindDraft(draft: WindDraft, display: Display): WindDraftReading {
  const form = formReader();
  const { errors } = form;
  const take = (field: keyof WindDraft, read: (text: string) => Result<number>) =>
    draft[field].trim() ? (form.take(field, read(draft[field])) ?? null) : null;
  const direction = take('direction', readDegrees);
  const windSpeedKmh = take('speed', (text) => readSpeed(text, display));
  const gustKmh = take('gust', (text) => {
    const gust = readSpeed(text, display);
    return gust.ok && gust.value < (windSpeedKmh ?? 0)
      ? refuse('A gust is at least the speed.')
      : gust;
  });

  if (Object.keys(errors).length || windSpeedKmh === null) return { wind: null, errors };
  if (direction === null && windSpeedKmh >= CALM_BELOW_KMH) return { wind: null, errors };
  const windFromDeg = direction === null ? null : wholeDegree(direction);
  return { wind: { windFromDeg, windSpeedKmh, gustKmh }, errors };
}
