import { DAWN, HOUR, PREMIUM, aSpot, repeat, t } from '../support/builders';
import { ONE_STAND, expect, test } from './app';

test('Light & Moon reads a linked date as local, picks any other, and survives the pole', async ({
  app,
}) => {
  const spots = [
    aSpot({ lat: 41, lon: -93 }),
    aSpot({ id: 'north', lat: 69.6496, lon: 18.956, timeZone: 'Europe/Oslo' }),
  ];
  await app.open('/spots/farm/sky?date=2026-11-01', {
    data: { spots, entitlement: PREMIUM },
    now: t('2026-06-21T10:00:00Z'),
  });
  await expect(app.id('sunrise')).toHaveText('06:43');
  await expect(app.id('moonlight')).toHaveText(/^\d+\.\d h if clear$/);
  await app.id('selected-date').click();
  await app.tap('Previous month');
  await app.tap('Sat 31 Oct 2026');
  await expect(app.id('sunrise')).toHaveText('07:42');

  await app.goto('/spots/north');
  await expect(app.id(/^(first-light|sunrise|sunset|last-light)$/)).toHaveText(repeat(4, 'none'));
  await expect(app.id('countdown')).toHaveCount(0);
});

test('in the small hours, Moonlight starts with the night under way', async ({ app }) => {
  await app.open('/spots/farm/sky', {
    data: { ...ONE_STAND, entitlement: PREMIUM },
    now: DAWN - 4 * HOUR,
  });
  await expect(app.text('Night of Mon 19 Oct')).toBeVisible();
  await app.setClock(DAWN + 4 * HOUR);
  await expect(app.text('Night of Mon 19 Oct')).toHaveCount(0);
});

test('the countdown turns to tomorrow in the minute that a short window closes', async ({
  app,
}) => {
  const north = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
  const spots = [aSpot({ ...north, huntStartOffsetMin: -30, huntEndOffsetMin: 30 })];
  await app.open('/spots/farm', { data: { spots }, now: t('2026-01-18T13:29+01:00') });
  await expect(app.id('countdown')).toHaveText(/^Starts in 2\d h/);
  await app.goto('/spots/farm/sky?date=2026-12-21');
  await expect(app.id('hunting-hours')).toHaveText('none');
  await expect(app.text('The sun does not rise on this day.')).toBeVisible();
});
