import { randomUUID } from 'node:crypto';
import { seedPet, seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { addDaysToDateKey, getDateKey } from '../../functions/domain/zonedTime.js';
import { listDocuments } from '../../functions/middleware/documents.js';
import { getButton } from './e2eFixtures.js';

export const createUniqueCity = () => `Port ${randomUUID().slice(0, 8)}`;

export const createSlots = (weekdays, start, end) => weekdays.map((weekday) => ({ weekday, start, end }));

/** Seeds an owner with one dog, and a provider, in a city of their own. */
export async function seedBookingParties(server, { ownerFields, providerFields } = {}) {
  const city = createUniqueCity();
  const owner = await seedUser(server, { city, ...ownerFields });
  const provider = await seedProvider(server, { city, ...providerFields });
  const pet = await seedPet(server, { owner, breed: 'Beagle', notes: 'Pulls toward squirrels.' });
  return { owner, provider, pets: [pet] };
}

export const listOwnerBookings = ({ db }, owner) =>
  listDocuments(db.collection('bookings').where('ownerId', '==', owner.id));

/** Returns the first date key that satisfies `predicate` and is in the future in every time zone. */
export function findFutureDate(predicate) {
  let dateKey = addDaysToDateKey(getDateKey(new Date(), 'UTC'), 2);
  while (!predicate(dateKey)) dateKey = addDaysToDateKey(dateKey, 1);
  return dateKey;
}

/** Returns the cards and rows that contain `text`, without those of the notification strip. */
export const getTile = (page, text) =>
  page.getByRole('button', { name: text }).and(page.locator(':not([role="log"] *)'));

export const getPicker = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}: `) });

export const getPriceLine = (page, label) => page.getByRole('listitem').filter({ hasText: label });

export async function pickOption(page, label, optionName) {
  await getPicker(page, label).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName, exact: true }).click();
}

/** Picks `dateKey`, which must not be in a month before the one on which the calendar opens. */
export async function pickDate(page, label, dateKey) {
  await getPicker(page, label).click();
  const dialog = page.getByRole('dialog');
  const date = new Date(dateKey);
  const expectedMonth = date.toLocaleString('en-US', { year: 'numeric', month: 'long', timeZone: 'UTC' });
  while ((await dialog.getByText(/^\w+ \d{4}$/).textContent()) !== expectedMonth) {
    await getButton(dialog, 'Next month').click();
  }
  await dialog
    .getByRole('radio')
    .nth(date.getUTCDate() - 1)
    .click();
}
