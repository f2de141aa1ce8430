/** The hour that a screen shows. It follows the clock until the user picks another. */
import { useState } from 'react';
import { enteredHourAhead, timelineDates } from '@/core/forecast/spotTimeline';
import { hourStartAt, type Hour, type UnlockedHour } from '@/core/forecast/timeline';
import type { Spot } from '@/core/library/records';
import { HOUR, dateAt, daySpan, sameTimeOn } from '@/core/time/zone';
import { useSpotView, type SpotView } from './spotView';

export interface SelectedHour {
  /** Null while it follows the clock. */
  picked: number | null;
  /** The `at` of a link that opens another screen on the same hour. */
  linkAt: number | null;
  at: number;
  date: string;
  /** Null when its wind is unknown. */
  hour: Hour | null;
  /** The same hour, unless the tier locks it. */
  unlocked: UnlockedHour | null;
  locked: boolean;
  /** Whether the screen is on sample weather. It then shows no entered hours, and the reverse. */
  isSample: boolean;
}

export interface HourSelection {
  view: SpotView;
  selected: SelectedHour;
  /** The days that can be picked. */
  dates: string[];
  /** Null goes back to following the clock. */
  pick(at: number | null): void;
  pickDate(date: string): void;
  /** Null at either end. */
  previous: (() => void) | null;
  next: (() => void) | null;
}

/**
 * A pick lapses by itself, so that an old hour is never left standing for the present: a later hour
 * when the clock reaches it, and an earlier one when the present hour ends.
 */
function lapsingPick({ timeline, asOf }: SpotView, at: number | null) {
  if (at === null) return null;
  const [start, present] = [hourStartAt(timeline, at), hourStartAt(timeline, asOf)];
  return start === present ? null : { at, until: start > present ? start : present + HOUR };
}

const pickedHour = ({ timeline, asOf }: SpotView, choice: ReturnType<typeof lapsingPick>) =>
  choice && asOf < choice.until ? hourStartAt(timeline, choice.at) : null;

export function useHourSelection(spot: Spot, linked: number | null): HourSelection {
  const view = useSpotView(spot);
  const { timeline, unlocked, asOf, today } = view;
  const { zone } = view.format;
  // A made-up present must not greet a hunter who has entered the wind for the coming sit.
  const opening = enteredHourAhead(spot, timeline, asOf)?.start ?? null;
  const [choice, setChoice] = useState(() => lapsingPick(view, linked ?? opening));
  const [lastLinked, setLastLinked] = useState(linked);
  const pick = (to: number | null) => setChoice(lapsingPick(view, to));
  if (linked !== lastLinked) {
    setLastLinked(linked);
    pick(linked ?? opening);
  }

  const picked = pickedHour(view, choice);
  const present = hourStartAt(timeline, asOf);
  const at = picked ?? present;
  const hour = timeline.at(at);
  const dates = timelineDates(timeline, zone, asOf);
  const lastDay = daySpan(dates.at(-1) ?? today, zone);
  const end = timeline.end > lastDay.start ? Math.min(timeline.end, lastDay.end) : lastDay.end;

  return {
    view,
    selected: {
      picked,
      linkAt: picked ?? (opening === null ? null : at),
      at,
      date: picked === null ? today : dateAt(at, zone),
      hour,
      unlocked: unlocked.at(at),
      locked: at >= unlocked.lockedFrom,
      isSample: hour?.origin === 'sample',
    },
    dates,
    pick,
    // It reads the hour from the state, so that stepping an hour does not redraw the days.
    pickDate: (date) =>
      setChoice((before) => {
        const to = sameTimeOn(date, pickedHour(view, before) ?? present, zone);
        return lapsingPick(view, date === today ? null : Math.min(to, end - 1));
      }),
    previous: at > daySpan(today, zone).start ? () => pick(Math.min(at, end) - HOUR) : null,
    next: at + HOUR < end ? () => pick(at + HOUR) : null,
  };
}

/** Whether an hour may be shown beside the selected one. */
export const goesWith = ({ isSample }: Pick<SelectedHour, 'isSample'>, { origin }: Hour) =>
  (origin === 'sample') === isSample;
