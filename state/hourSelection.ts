/** The hour that a screen shows. It follows the clock until the user picks another. */
import { useCallback, useMemo, useState } from 'react';
import type { Air, Hour } from '@/core/forecast/timeline';
import { clamp } from '@/core/util/numbers';
import { HOUR, dateAt, spanContains, sameTimeOn } from '@/core/time/zone';
import { airOf, type EnteredWind } from '@/core/wind/entered';
import type { SpotView } from './spotView';

export interface SelectedHour {
  /** Null while it follows the clock. */
  picked: number | null;
  at: number;
  date: string;
  hour: Hour | null;
  /** Set when the air shown is the wind that the hunter entered. */
  entered: EnteredWind | null;
  /** The wind to show, locked or not. */
  wind: Air['wind'] | null;
  /** The air to judge. Null when there is none, or the hour is locked. */
  air: Air | null;
  locked: boolean;
}

export interface HourSelection {
  moment: SelectedHour;
  /** Null goes back to following the clock. */
  pick(at: number | null): void;
  pickDate(date: string): void;
  /** Null at either end of the forecast. */
  stepper(hours: 1 | -1): (() => void) | null;
}

function momentOf(view: SpotView, choice: number | null): SelectedHour {
  const { forecast, judged, now, lockedFrom, format } = view;
  const present = forecast?.at(now);
  const picked = choice !== null && present && spanContains(present, choice) ? null : choice;
  const hour = forecast?.at(picked ?? now) ?? null;
  const at = hour?.start ?? picked ?? now;
  const entered = picked === null ? view.entered : null;
  const air = entered ? airOf(entered) : (judged?.at(at) ?? null);
  const wind = (air ?? hour)?.wind ?? null;
  const date = dateAt(picked === null ? now : at, format.zone);
  return { picked, at, date, hour, entered, wind, air, locked: at >= lockedFrom };
}

const nearest = ({ forecast }: SpotView, at: number) =>
  forecast ? clamp(at, forecast.start, forecast.end - HOUR) : at;

export function useHourSelection(view: SpotView, linked: number | null): HourSelection {
  const [choice, pick] = useState(linked);
  const [lastLinked, setLastLinked] = useState(linked);
  if (linked !== lastLinked) {
    setLastLinked(linked);
    pick(linked);
  }
  const moment = useMemo(() => momentOf(view, choice), [view, choice]);

  // It keeps the time of day, and stays the same function so that a step does not redraw the tabs.
  const pickDate = useCallback(
    (date: string) =>
      pick((before) =>
        date === view.today
          ? null
          : nearest(view, sameTimeOn(date, before ?? view.now, view.format.zone)),
      ),
    [view],
  );

  return useMemo(() => {
    const stepper = (hours: number) => {
      const to = nearest(view, moment.at + hours * HOUR);
      return view.forecast && (to - moment.at) * hours > 0 ? () => pick(to) : null;
    };
    return { moment, pick, pickDate, stepper };
  }, [view, moment, pick, pickDate]);
}
