import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { getWeekday } from '../../functions/domain/zonedTime.js';
import { PAGE_SIZE } from '../../src/api/requests.js';
import {
  createSlots,
  createUniqueCity,
  findFutureDate,
  getPicker,
  getTile,
  pickDate,
} from '../support/bookingFlow.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';

const LONG_NAME = 'María de los Ángeles Featherstonehaugh-Álvarez';

test('a search is filtered, sorted and paged, and leads an owner without pets to a prefilled form', async ({
  openApp,
  server,
}) => {
  const city = createUniqueCity();
  const seedRatedProvider = (displayName, ratingAvg, { profile, ...fields } = {}) =>
    seedProvider(server, {
      city,
      displayName,
      profile: { ratingAvg, ratingCount: ratingAvg && 12, ...profile },
      ...fields,
    });
  await Promise.all([
    seedRatedProvider(LONG_NAME, 4.9, {
      profile: { availability: createSlots([1, 2, 3, 4, 5], '09:00', '10:30') },
    }),
    seedRatedProvider('Kai Nakamura', 4.5, { city: city.toUpperCase() }),
    seedRatedProvider('Nia Unrated', 0),
    seedRatedProvider('Remy Elsewhere', 5, { city: createUniqueCity() }),
    seedRatedProvider('Bo Boarder', 5, { prices: { boarding: 5000 } }),
    ...Array.from({ length: PAGE_SIZE }, (_, index) => seedRatedProvider(`Walker ${index}`, 3)),
  ]);
  const page = await openApp(await seedUser(server, { city }), '/find-care');
  const rows = getTile(page, 'ID checked');

  await expect(rows.nth(0)).toContainText(LONG_NAME);
  await expect(rows.nth(1)).toContainText(/Kai Nakamura.*\$20\.00per 30 min.*4\.5 \(12 reviews\)/);
  await rows.nth(0).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getTile(page, 'Nia Unrated')).toContainText('No reviews yet', { timeout: 300 });
  }).toPass();
  await page.getByRole('radio', { name: 'Boarding' }).click();
  await expect(rows).toHaveText([/Bo Boarder.*\$50\.00per night/]);
  await page.getByRole('radio', { name: 'Dog walk' }).click();

  await pickDate(
    page,
    'Date',
    findFutureDate((dateKey) => getWeekday(dateKey) === 6),
  );
  await expect(getTile(page, LONG_NAME)).toContainText('Unavailable on this date');
  await expect(getTile(page, 'Kai Nakamura')).not.toContainText('Unavailable');
  await auditScreen(page, 'find-care');

  await getTile(page, LONG_NAME).click();
  await expect(getShownText(page, 'This is not a background check.')).toBeVisible();
  await auditScreen(page, 'provider-profile');
  await getButton(page, 'Go back').click();
  await expect(getTile(page, LONG_NAME)).toContainText('Unavailable on this date');

  await getTile(page, LONG_NAME).click();
  await getButton(page, 'Book').click();
  await getButton(page, 'Add a pet').click();
  await page.getByLabel('Name', { exact: true }).fill('Biscuit');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Biscuit' })).toBeChecked();
  await expect(getShownText(page, 'so we picked the next opening')).toBeVisible();

  await getPicker(page, 'Start time').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /^9:00/,
    /^9:15/,
    /^9:30/,
    /^9:45/,
    /^10:00/,
  ]);
  await getButton(page, 'Cancel').click();
  await getPicker(page, 'Date').click();
  await auditScreen(page, 'booking-calendar');
});
