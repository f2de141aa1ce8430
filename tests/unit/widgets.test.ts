import { describe, expect, it } from 'vitest';
import { huntingWindow } from '@/core/sky/huntingHours';
import { widgetEntries } from '@/core/widgets/content';
import { DAWN, HOUR, METRIC, aSpot, aStand, aTimeline, anEntry, repeat } from '../support/builders';

const timeline = aTimeline(DAWN, [...repeat(24, 315), ...repeat(60, 135)]);
const entries = (change = {}) =>
  widgetEntries({
    unlocked: true,
    chosen: { spot: aSpot(), stand: aStand(), timeline },
    now: DAWN,
    display: METRIC,
    deviceOffsetMin: () => -300,
    ...change,
  });
const shownAt = (all, at) => all.findLast((entry) => entry.at <= at).content;

describe('the widget timeline', () => {
  it('moves on to the new date and its hours with no signal overnight', () =>
    expect(shownAt(entries({ now: DAWN + 17 * HOUR }), DAWN + 25 * HOUR)).toMatchObject({
      title: 'Oak · 07:00',
      headline: 'Bad',
      direction: 'from SE 135°',
      speed: '10 gusting 15 km/h, veered 180°',
      hours: 'Your hours Wed 21 Oct: 07:21–18:04',
      age: 'Updated 25 h ago · old',
    }));

  it("turns to tomorrow's hours the minute today's end", () => {
    const { end } = huntingWindow(aSpot(), '2026-10-20');
    expect(shownAt(entries(), end - 1).hours).toContain('Tue 20 Oct');
    expect(shownAt(entries(), end).hours).toContain('Wed 21 Oct');
  });

  it('ends by asking for the app, after two days or with the forecast', () => {
    expect(entries().at(-1)).toMatchObject({
      at: DAWN + 48 * HOUR,
      content: { headline: 'Open the app to update' },
    });
    expect(entries({ now: DAWN + 99 * HOUR }).map(({ content }) => content.headline)).toEqual([
      'Open the app to update',
    ]);
  });

  it('has true locked, empty and no-forecast states', () => {
    const bare = { spot: aSpot(), stand: aStand(), timeline: aTimeline(DAWN, []) };
    expect(
      [{ unlocked: false }, { chosen: null }, { chosen: bare }].map(
        (each) => entries(each)[0].content.headline,
      ),
    ).toEqual(['Widgets are premium', 'Add a stand in the app', 'No forecast yet—connect to load']);
  });

  it('sets a wrong-side hour apart from a usable Marginal one', () => {
    const hours = [135, 315].map((windFromDeg) => ({ windFromDeg, windSpeedKmh: 5, gustKmh: 14 }));
    const all = entries({
      chosen: { spot: aSpot(), stand: aStand(), timeline: aTimeline(DAWN, hours) },
    });
    expect([0, HOUR].map((after) => shownAt(all, DAWN + after).grade)).toEqual([
      'wrongSide',
      'marginal',
    ]);
  });

  it('holds no coordinates and no null', () =>
    expect(JSON.stringify(entries())).not.toMatch(/44\.5|89\.5|null/));
});

describe("a wind entered at 20:00 for the morning's sit", () => {
  const evening = DAWN - 10 * HOUR;
  const entered = [anEntry(DAWN + HOUR, 4, { windFromDeg: 135, enteredAt: evening })];
  const over = (source) => {
    const timeline = aTimeline(evening, source ? repeat(60, 315) : [], { source, entered });
    return entries({ now: evening, chosen: { spot: aSpot(), stand: aStand(), timeline } });
  };

  it.each(['sample', undefined])('shows from then on, in place of %s weather', (source) => {
    const all = over(source);
    expect(shownAt(all, evening).title).toBe('Oak · next sit, 07:00 (Tue)');
    expect(shownAt(all, DAWN - HOUR)).toMatchObject({
      title: 'Oak · next sit, 07:00',
      headline: 'Bad',
      sample: '',
      tag: 'Entered for 07:00',
      age: 'Entered wind · 9 h ago',
      url: 'standwind://stands/oak?at=2026-10-20T12:00:00.000Z',
    });
    expect(shownAt(all, DAWN + 3 * HOUR)).toMatchObject({
      title: 'Oak · 09:00',
      tag: 'Entered · old',
    });
  });

  it('gives way to the labelled sample after its hours', () =>
    expect(shownAt(over('sample'), DAWN + 5 * HOUR)).toMatchObject({
      headline: 'Good',
      tag: 'Sample',
    }));

  it('waits for its hours where there is a real forecast', () =>
    expect([-1, 1].map((n) => shownAt(over('test'), DAWN + n * HOUR).headline)).toEqual([
      'Good',
      'Bad',
    ]));
});
