/** A widget's plan in each of its states, with text that the state must show. */
import { widgetEntries } from '@/core/widgets/content';
import { DAWN, HOUR, METRIC, aSpot, aStand, aTimeline, repeat } from '../support/builders';

const chosen = (source) => ({
  spot: aSpot(),
  stand: aStand(),
  timeline: source && aTimeline(DAWN, repeat(30, 315), { source }),
});
const plan = (change) => ({
  redMode: false,
  entries: widgetEntries({
    unlocked: true,
    chosen: chosen('test'),
    now: DAWN,
    display: METRIC,
    deviceOffsetMin: -300,
    ...change,
  }),
});

export const WIDGET_STATES = [
  ['a verdict', plan({}), /Good.*from NW 315°/s],
  ['sample data', plan({ chosen: chosen('sample') }), /Sample.*Good/s],
  ['old data', plan({ now: DAWN + 14 * HOUR }), /\bold\b/i],
  ['locked', plan({ unlocked: false }), /premium/],
  ['empty', plan({ chosen: null }), /Add a stand/],
  [
    'no forecast',
    plan({ chosen: { ...chosen(), timeline: aTimeline(DAWN, []) } }),
    /No forecast yet/,
  ],
  ['run out', plan({ now: DAWN + 40 * HOUR }), /Open the app/],
];
