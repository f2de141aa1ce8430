/** The date that Light & Moon shows. It follows the calendar until the user picks another. */
import { useState } from 'react';
import { addDays } from '@/core/time/zone';

/**
 * A pick lapses by itself, so that an old day is never left standing for today: a later date when
 * it comes, and an earlier one when today ends.
 */
const lapsingPick = (date: string | null, today: string) =>
  date === null ? null : { date, until: date > today ? date : addDays(today, 1) };

export function useDateSelection(today: string, linked: string | null) {
  const [choice, setChoice] = useState(() => lapsingPick(linked, today));
  const [lastLinked, setLastLinked] = useState(linked);
  const pick = (date: string | null) => setChoice(lapsingPick(date, today));
  if (linked !== lastLinked) {
    setLastLinked(linked);
    pick(linked);
  }
  return [choice && today < choice.until ? choice.date : today, pick] as const;
}
