import { DAWN, PREMIUM, repeat, rowsFrom } from '../support/builders';
import { ONE_STAND, expect, test } from './app';

test('alerts are off until turned on, and then list what is coming up', async ({ app, page }) => {
  const forecast = { hours: rowsFrom(DAWN, [...repeat(11, 325), ...repeat(6, 25)]) };
  await app.open('/alerts', { data: { ...ONE_STAND, entitlement: PREMIUM }, forecast });
  await expect(app.id('upcoming')).toContainText('Nothing is planned');
  await page.getByRole('switch', { name: 'Wind shifts' }).click();
  await app.text('Oak turns Bad at 17:00: from NNE 25°').click();
  await expect(app.id('selected-hour')).toHaveText('Today 17:00');
});
