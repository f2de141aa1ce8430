/** A hunter's well-used app, and every screen and sheet in it. */
import { destination } from '../../core/geo/sphere';
import { HOUR, PREMIUM, aRule, aSpot, aStand, anEntry, t } from './builders';
import { chooseFile, gpxOf, wpt } from './waypoints';
import { sampleCaches } from './web';

export const TOUR_NOW = t('2026-10-21T14:10-05:00');

const farm = aSpot({ huntStartOffsetMin: -30, huntEndOffsetMin: 20 });
const lease = aSpot({
  id: 'lease',
  name: 'River lease',
  lat: 42.9,
  lon: -85.1,
  timeZone: 'America/Detroit',
  createdAt: '2026-02-01T00:00:00.000Z',
});
const gate = destination(farm, 205, 190);
const stand = (spot, name, bearing, fromDeg, toDeg) =>
  aStand({
    id: name.toLowerCase().replace(' ', '-'),
    spotId: spot.id,
    name,
    ...destination(spot, bearing, 420),
    goodSectors: [{ fromDeg, toDeg }],
    createdAt: '2026-03-01T00:00:00.000Z',
  });

export const TOUR_DATA = {
  entitlement: PREMIUM,
  spots: [farm, lease],
  stands: [
    aStand({
      approachLat: gate.lat,
      approachLon: gate.lon,
      downhillDeg: 70,
      lanes: [
        { bearingDeg: 320, lengthM: 120 },
        { bearingDeg: 130, lengthM: 140 },
      ],
    }),
    stand(farm, 'Creek crossing', 60, 158, 248),
    stand(farm, 'Pine ridge', 250, 23, 113),
    stand(farm, 'Bench', 130, 200, 290),
    stand(farm, 'Saddle', 330, 310, 40),
    stand(farm, 'Bean field', 190, 100, 170),
    stand(lease, 'Cedar swamp', 0, 203, 293),
  ],
  alertRules: [aRule('huntHours', 'farm'), aRule('windShift', 'oak')],
  forecasts: sampleCaches([farm, lease], TOUR_NOW),
};

const button = (name) => (page) => page.getByRole('button', { name }).first().click();

/** A gusty south-easterly for this evening, and a strong north-westerly for the morning. */
const ENTERED = {
  ...TOUR_DATA,
  enteredWinds: [
    anEntry(t('2026-10-21T15:00-05:00'), 4, { windFromDeg: 141, windSpeedKmh: 5, gustKmh: 14 }),
    anEntry(t('2026-10-22T06:00-05:00'), 4, { windSpeedKmh: 30, gustKmh: 55 }),
  ].map((entry) => ({ ...entry, enteredAt: TOUR_NOW - 2 * HOUR })),
};

/** One that is a stand already, a plain one, two whose names need mending and one with no position. */
const WAYPOINTS = gpxOf(
  wpt('Oak') +
    wpt('Ladder by the pond', 44.526, -89.561) +
    wpt('Hang-on behind the old homestead, on the east side', 44.9, -89.2) +
    wpt('', 44.902, -89.203) +
    wpt('Gate', ''),
);

async function tickWaypoints(page) {
  await chooseFile(page, WAYPOINTS);
  await button('Tick all')(page);
}

const WARNED = {
  ...TOUR_DATA,
  forecasts: TOUR_DATA.forecasts.map((cache) => ({
    ...cache,
    alerts: [
      'Sample alert: high wind warning',
      'Sample alert: flood watch',
      'Sample alert: frost',
    ].map((title, n) => ({
      id: title,
      title,
      severity: n ? 'minor' : 'severe',
      start: null,
      end: null,
    })),
  })),
};

const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

export const STOPS = [
  { name: 'first-run', link: '/', data: {} },
  { name: 'spots', link: '/' },
  { name: 'spot', link: '/spots/farm' },
  { name: 'stand', link: '/stands/oak' },
  { name: 'hourly', link: '/spots/farm/hourly' },
  { name: 'sky', link: '/spots/farm/sky' },
  { name: 'score', link: '/stands/oak/score' },
  {
    name: 'score-weights',
    link: '/stands/oak/score?at=2026-10-21T23:00:00Z',
    async act(page) {
      await button('Moon weight: more')(page);
      await scrollTo(page.getByRole('button', { name: 'Reset weights' }));
    },
  },
  {
    name: 'moonlight',
    link: '/spots/farm/sky',
    act: (page) => scrollTo(page.getByTestId('moonlight')),
  },
  { name: 'official-alerts', link: '/stands/oak', data: WARNED },
  { name: 'official-alerts-unfolded', link: '/', data: WARNED, act: button('high wind') },
  { name: 'which-stand', link: '/which-stand' },
  {
    name: 'stand-grid',
    link: '/which-stand',
    act: (page) => scrollTo(page.getByTestId('stand-grid')),
  },
  { name: 'spots-entered', link: '/', data: ENTERED },
  { name: 'stand-entered', link: '/stands/oak?at=2026-10-21T22:00:00Z', data: ENTERED },
  { name: 'which-stand-entered', link: '/which-stand', data: ENTERED },
  { name: 'sit-ranking', link: '/which-stand', act: button(/^Tomorrow morning/) },
  { name: 'spot-map', link: '/spots/farm', act: button('Map') },
  { name: 'alerts', link: '/alerts' },
  { name: 'alerts-choose', link: '/alerts', act: button('Choose: stands for Wind shifts') },
  { name: 'alerts-entered', link: '/alerts', data: ENTERED },
  { name: 'settings', link: '/settings' },
  { name: 'import', link: '/import', data: {} },
  {
    name: 'import-refused',
    link: '/import',
    async act(page) {
      await chooseFile(page, gpxOf('<trk/>'));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'import-list', link: '/import', act: tickWaypoints },
  { name: 'import-list-free', link: '/import', data: {}, act: tickWaypoints },
  {
    name: 'import-winds',
    link: '/import',
    async act(page) {
      await tickWaypoints(page);
      await page.getByTestId('start-import').click();
      await page.getByRole('checkbox', { name: /^NW,/ }).click();
    },
  },
  {
    name: 'import-name',
    link: '/import',
    async act(page) {
      await chooseFile(page, WAYPOINTS);
      await page.getByTestId('waypoint-2').click();
      await page.getByTestId('start-import').click();
    },
  },
  { name: 'upgrade', link: '/upgrade', data: {} },
  {
    name: 'locked',
    link: '/stands/oak?at=2026-10-25T22:00:00Z',
    data: { ...TOUR_DATA, entitlement: { tier: 'free' } },
  },
  { name: 'not-found', link: '/stands/nothing' },
  { name: 'add-spot', link: '/spots/new', act: button('Save') },
  { name: 'edit-stand', link: '/stands/oak/edit' },
  { name: 'edit-spot', link: '/spots/farm/edit' },
  {
    name: 'enter-wind',
    link: '/',
    data: ENTERED,
    async act(page) {
      await button('Enter the wind')(page);
      await page.getByRole('radio', { name: /^NW,/ }).click();
      await page.getByRole('radio', { name: 'Light' }).click();
    },
  },
  { name: 'spot-pin', link: '/spots/farm/edit', act: button('set a map pin') },
  { name: 'stand-pin', link: '/stands/oak/edit', act: button('Approach start: set a map pin') },
  { name: 'zones', link: '/spots/farm/edit', act: button('Time zone') },
  { name: 'calendar', link: '/spots/farm/sky', act: button('Pick a date') },
  { name: 'delete', link: '/spots/farm', act: button('Delete spot') },
];

export const THEMES = {
  light: { colorScheme: 'light', settings: {} },
  dark: { colorScheme: 'dark', settings: {} },
  red: { colorScheme: 'light', settings: { redMode: true } },
};

/** Resolves once two screenshots in a row are the same: maps and deferred cards have been drawn. */
export async function settledScreenshot(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  let before;
  for (let tries = 0; tries < 20; tries++) {
    const now = await page.screenshot();
    if (before?.equals(now)) break;
    before = now;
    await page.waitForTimeout(500);
  }
  return before;
}
