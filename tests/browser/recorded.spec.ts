import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PREMIUM, aSpot, aStand, t } from '../support/builders';
import { referencePath, referenceText } from '../support/reference';
import { expect, test } from './app';

const at = (place) => ({
  entitlement: PREMIUM,
  spots: [aSpot(place)],
  stands: [aStand({ lat: place.lat, lon: place.lon })],
});

test('the front recorded at Deelen comes in over HTTP and shows with its shift marker', async ({
  app,
}) => {
  const server = spawn(process.execPath, [
    'scripts/serve-forecast.mjs',
    referencePath('weather-deelen.json'),
  ]);
  try {
    const [said] = await Promise.race([once(server.stdout, 'data'), once(server.stderr, 'data')]);
    expect(String(said)).toContain('http://127.0.0.1:8787/forecast');
    await app.open('/stands/oak', {
      data: at({ lat: 52.056, lon: 5.873, timeZone: 'Europe/Amsterdam' }),
      now: t('2021-10-20T12:00:00Z'),
      forecast: (route) => route.continue(),
    });
    await expect(app.text('Times in Europe/Amsterdam (UTC+2)')).toBeVisible();
    await app.tap('Tomorrow', 'tab');
    await expect(app.id('timeline-2021-10-21T02')).toContainText(
      /^04:00.*from \w+ \d+°.*Shift: (veered|backed) \d+°, was/s,
    );
    await app.goto('/spots/farm/hourly?at=2021-10-21T02:00:00Z');
    await expect(app.id('hour-2021-10-21T02')).toContainText('Likely front');
  } finally {
    server.kill();
  }
});

test('the gaps recorded at Lincoln show no null, NaN or false north wind', async ({
  app,
  page,
}) => {
  const forecast = JSON.parse(referenceText('weather-lincoln.json'));
  await app.open('/stands/oak', {
    data: at({ lat: 40.851, lon: -96.748 }),
    now: t('2023-01-15T06:00:00Z'),
    forecast,
  });
  for (let day = 0; day < 16; day++) {
    if (day) await page.getByRole('tab').nth(day).click();
    for (const { time, windFromDeg, windSpeedKmh } of forecast.hours.slice(day * 24, day * 24 + 24))
      if (windFromDeg === null || !windSpeedKmh || time.includes('T06'))
        await expect(app.id(`timeline-${time.slice(0, 13)}`)).toContainText(
          windFromDeg === null || !windSpeedKmh
            ? /Marginal\s+(Calm|Variable),/
            : `${windFromDeg % 360}°`,
        );
    await expect(page.locator('#root')).not.toContainText(/null|NaN|undefined/);
  }
});
