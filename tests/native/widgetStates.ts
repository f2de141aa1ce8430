/** A widget's plan in each of its states, with text that the state must show. */
import { widgetEntries } from '@/core/widgets/content';
import { DAWN, HOUR, METRIC, aSpot, aStand, aTimeline, anEntry, repeat } from '../support/builders';

const chosen = (source, entered = []) => ({
  spot: aSpot(),
  stand: aStand(),
  timeline: source && aTimeline(DAWN, repeat(30, 315), { source, entered }),
});
const plan = (change) => ({
  redMode: false,
  entries: widgetEntries({
    unlocked: true,
    chosen: chosen('test'),
    now: DAWN,
    display: METRIC,
    deviceOffsetMin: () => -300,
    ...change,
  }),
});

export const WRONG_SIDE = [
  'the wrong side',
  plan({ chosen: chosen('test', [anEntry(DAWN, 2, { windFromDeg: 135, gustKmh: 30 })]) }),
  /Marginal \(wrong side\)/,
];

export const WIDGET_STATES = [
  ['a verdict', plan({}), /Good.*from NW 315°/s],
  ['sample data', plan({ chosen: chosen('sample') }), /Sample.*Good/s],
  [
    "the next sit's entered wind",
    plan({ chosen: chosen('sample', [anEntry(DAWN + HOUR, 4, { windFromDeg: 135 })]) }),
    /^(?!.*Sample)(?=.*Entered)(?=.*07:00).*Bad/s,
  ],
  WRONG_SIDE,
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
