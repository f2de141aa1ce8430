/**
 * What a widget shows, and when. A widget cannot compute or fetch, so it gets finished text for
 * every moment of the next two days, and then a content that asks for the app. It gets no coordinates.
 */
import { ageText, isOld } from '../forecast/cache';
import type { UnlockedTimeline } from '../forecast/timeline';
import { NO_FORECAST, SAMPLE_LABEL } from '../forecast/types';
import { SCHEME, links } from '../navigation/links';
import { range } from '../util/numbers';
import type { Spot, Stand } from '../library/records';
import { SHORT_DISCLAIMER, currentWindow, huntingWindow, windowText } from '../sky/huntingHours';
import { clockText, dateText, zoneNote } from '../time/words';
import { HOUR, addDays, dateAt } from '../time/zone';
import type { Display } from '../text/units';
import { entryAgeText, isEntryOld } from '../wind/entered';
import { levelText, reasonText } from '../wind/reason';
import { judge, type Level } from '../wind/verdict';
import { directionText, speedText, swingText } from '../wind/words';

const HOURS_AHEAD = 48;

/** Text only, and never null: the phone stores it as a property list. Empty text is not drawn. */
export interface WidgetContent {
  level: Level | 'none';
  headline: string;
  title: string;
  sample: string;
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

export interface WidgetInput {
  unlocked: boolean;
  chosen: { spot: Spot; stand: Stand; timeline: UnlockedTimeline } | null;
  now: number;
  display: Display;
  deviceOffsetMin: number;
}

const urlOf = (link: string) => `${SCHEME}:/${link}`;

const notice = (headline: string, title: string, link: string): WidgetContent => ({
  level: 'none',
  headline,
  title,
  sample: '',
  direction: '',
  speed: '',
  reason: '',
  age: '',
  old: false,
  hours: '',
  disclaimer: '',
  url: urlOf(link),
});

export function widgetEntries(input: WidgetInput): [WidgetEntry, ...WidgetEntry[]] {
  const { unlocked, chosen, now, display, deviceOffsetMin } = input;
  if (!unlocked)
    return [{ at: now, content: notice('Widgets are premium', 'Stand Wind', links.upgrade) }];
  if (!chosen)
    return [{ at: now, content: notice('Add a stand in the app', 'Stand Wind', links.home) }];
  const { spot, stand, timeline } = chosen;
  const say = (headline: string) => notice(headline, stand.name, links.stand(stand.id));
  if (timeline.end < timeline.start) return [{ at: now, content: say(NO_FORECAST) }];

  const format = { ...display, zone: spot.timeZone };
  const { cache } = timeline;
  const contentAt = (at: number): WidgetContent => {
    const hour = timeline.at(at);
    if (!hour) return say('No forecast for this hour');
    const verdict = judge(hour.wind, stand.goodSectors);
    const { shift } = hour.wind;
    const window = currentWindow(spot, at);
    const day = dateText(window?.date ?? dateAt(at, spot.timeZone));
    return {
      ...say(levelText(verdict)),
      level: verdict.level,
      title: `${stand.name} · ${clockText(hour.start, format)}`,
      sample: hour.origin === 'sample' ? SAMPLE_LABEL : '',
      direction: directionText(hour.wind),
      speed: speedText(hour.wind, display) + (shift ? `, ${swingText(shift)}` : ''),
      reason: reasonText(verdict, display),
      age: hour.entry ? entryAgeText(hour.entry, at) : cache ? ageText(cache, at) : '',
      old: hour.entry ? isEntryOld(hour.entry, at) : !!cache && isOld(cache, at),
      hours: `Your hours ${day}: ${windowText(window, format)}`,
      disclaimer: [SHORT_DISCLAIMER, zoneNote(spot.timeZone, at, deviceOffsetMin)]
        .filter(Boolean)
        .join(' '),
    };
  };

  const end = Math.min(timeline.end, now + HOURS_AHEAD * HOUR);
  const finale = { at: Math.max(now, end), content: say('Open the app to update') };
  if (end <= now) return [finale];
  const windows = range(3).flatMap(
    (n) => huntingWindow(spot, addDays(dateAt(now, spot.timeZone), n)) ?? [],
  );
  const edges = [...timeline.during({ start: now, end }), ...windows].flatMap((span) => [
    span.start,
    span.end,
  ]);
  const moments = [...new Set(edges)].filter((at) => at > now && at < end).sort((a, b) => a - b);
  return [
    { at: now, content: contentAt(now) },
    ...moments.map((at) => ({ at, content: contentAt(at) })),
    finale,
  ];
}
