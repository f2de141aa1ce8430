/**
 * What a widget shows, and when. A widget cannot compute or fetch, so it gets finished text for
 * every moment of the next two days, and then a content that asks for the app. It gets no coordinates.
 */
import { ageText, isOld } from '../forecast/cache';
import { enteredHourAhead } from '../forecast/spotTimeline';
import { hourStartAt, type UnlockedTimeline } from '../forecast/timeline';
import { NO_FORECAST, SAMPLE_LABEL } from '../forecast/types';
import type { Spot, Stand } from '../library/records';
import { SCHEME, links, type Link } from '../navigation/links';
import { sitsDuring } from '../sits/sits';
import { SHORT_DISCLAIMER, currentWindow, huntingWindow, windowText } from '../sky/huntingHours';
import type { Display } from '../text/units';
import { clockTextOn, dateText, zoneNote } from '../time/words';
import { HOUR, addDays, dateAt, daySpan } from '../time/zone';
import { range } from '../util/numbers';
import { entryAgeText, isEntryOld } from '../wind/entered';
import { levelText, reasonText } from '../wind/reason';
import { gradeName, judge, type GradeName } from '../wind/verdict';
import { directionText, speedText, swingText } from '../wind/words';

const HOURS_AHEAD = 48;

/** Text only, and never null: the phone stores it as a property list. Empty text is not drawn. */
export interface WidgetContent {
  grade: GradeName | 'none';
  headline: string;
  title: string;
  sample: string;
  /** Origin, age and a coming hour in a word or two, for widgets with no room for their lines. */
  tag: string;
  direction: string;
  speed: string;
  reason: string;
  age: string;
  old: boolean;
  hours: string;
  disclaimer: string;
  url: string;
}

export interface WidgetEntry {
  at: number;
  content: WidgetContent;
}

interface Chosen {
  spot: Spot;
  stand: Stand;
  timeline: UnlockedTimeline;
}

export interface WidgetInput {
  unlocked: boolean;
  chosen: Chosen | null;
  now: number;
  display: Display;
  deviceOffsetMin: (at: number) => number;
}

const notice = (headline: string, title: string, link: Link): WidgetContent => ({
  grade: 'none',
  headline,
  title,
  sample: '',
  tag: '',
  direction: '',
  speed: '',
  reason: '',
  age: '',
  old: false,
  hours: '',
  disclaimer: '',
  url: `${SCHEME}:/${link}`,
});

function contentAt(at: number, chosen: Chosen, input: WidgetInput): WidgetContent {
  const { spot, stand, timeline } = chosen;
  const { display, deviceOffsetMin } = input;
  const hour = enteredHourAhead(spot, timeline, at) ?? timeline.at(at);
  if (!hour) return notice('No forecast for this hour', stand.name, links.stand(stand.id));

  const format = { ...display, zone: spot.timeZone };
  const { wind, entry, origin } = hour;
  const { cache } = timeline;
  const verdict = judge(wind, stand.goodSectors);
  const today = dateAt(at, spot.timeZone);
  const time = clockTextOn(today, hour.start, format);
  const ahead = hour.start > at;
  const old = entry ? isEntryOld(entry, at) : !!cache && isOld(cache, at);
  const tags = [entry && 'Entered', ahead && `for ${time}`, old && (entry ? '· old' : 'Old')];
  const window = currentWindow(spot, at);
  return {
    ...notice(
      levelText(verdict),
      `${stand.name} · ${ahead ? 'next sit, ' : ''}${time}`,
      links.stand(stand.id, ahead ? hour.start : null),
    ),
    grade: gradeName(verdict.grade),
    sample: origin === 'sample' ? SAMPLE_LABEL : '',
    tag: origin === 'sample' ? 'Sample' : tags.filter(Boolean).join(' '),
    direction: directionText(wind),
    speed: speedText(wind, display) + (wind.shift ? `, ${swingText(wind.shift)}` : ''),
    reason: reasonText(verdict, display),
    age: entry ? entryAgeText(entry, at) : cache ? ageText(cache, at) : '',
    old,
    hours: `Your hours ${dateText(window?.date ?? today)}: ${windowText(window, format)}`,
    disclaimer: [SHORT_DISCLAIMER, zoneNote(spot.timeZone, at, deviceOffsetMin(at))]
      .filter(Boolean)
      .join(' '),
  };
}

/** Every instant between the two at which the content can change, in order. */
function changeTimes({ spot, timeline }: Chosen, start: number, end: number): number[] {
  const dates = range(4).map((n) => addDays(dateAt(start, spot.timeZone), n - 1));
  const spans = [
    ...timeline.during({ start, end }),
    ...sitsDuring(spot, { start, end }),
    ...dates.map((date) => daySpan(date, spot.timeZone)),
    ...dates.flatMap((date) => huntingWindow(spot, date) ?? []),
  ];
  // An entry ages by the hour, also while no hour is known.
  const hours = range(HOURS_AHEAD + 1).map((n) => hourStartAt(timeline, start) + n * HOUR);
  const times = new Set([...hours, ...spans.flatMap((span) => [span.start, span.end])]);
  return [...times].filter((at) => at > start && at < end).sort((a, b) => a - b);
}

export function widgetEntries(input: WidgetInput): [WidgetEntry, ...WidgetEntry[]] {
  const { unlocked, chosen, now } = input;
  if (!unlocked)
    return [{ at: now, content: notice('Widgets are premium', 'Stand Wind', links.upgrade) }];
  if (!chosen)
    return [{ at: now, content: notice('Add a stand in the app', 'Stand Wind', links.home) }];
  const { stand, timeline } = chosen;
  const say = (headline: string) => notice(headline, stand.name, links.stand(stand.id));
  if (timeline.end < timeline.start) return [{ at: now, content: say(NO_FORECAST) }];

  const end = Math.min(timeline.end, now + HOURS_AHEAD * HOUR);
  const last = { at: Math.max(now, end), content: say('Open the app to update') };
  if (end <= now) return [last];
  const entryAt = (at: number) => ({ at, content: contentAt(at, chosen, input) });
  return [entryAt(now), ...changeTimes(chosen, now, end).map(entryAt), last];
}
