import { addHours } from 'date-fns/addHours';
import { seedPet } from '../../dev/seed/seedAccounts.js';
import { addDaysToDateKey, createZonedDate } from '../../functions/domain/zonedTime.js';
import {
  createSlots,
  findFutureDate,
  getPriceLine,
  getTile,
  listOwnerBookings,
  pickDate,
  pickOption,
  seedBookingParties,
} from '../support/bookingFlow.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';

const PROVIDER_ZONE = 'America/Los_Angeles';

const createProviderDate = (dateKey, timeOfDay) => createZonedDate(dateKey, timeOfDay, PROVIDER_ZONE);
const getNoonUtcHour = (dateKey) => createProviderDate(dateKey, '12:00').getUTCHours();

// The Saturday before the provider's clocks next change, to the Monday after.
const START_DATE = findFutureDate(
  (dateKey) => getNoonUtcHour(dateKey) !== getNoonUtcHour(addDaysToDateKey(dateKey, 1)),
);
const END_DATE = addDaysToDateKey(START_DATE, 2);

const STAYS = [
  { service: 'Boarding', startTime: '09:00', length: '2 nights', total: '$110.00', net: '$93.50' },
  { service: 'Daycare', startTime: '08:00', length: '3 days', total: '$120.00', net: '$102.00' },
];

for (const { service, startTime, length, total, net } of STAYS) {
  test(`${service} from search to review, across time zones and a daylight-saving change`, async ({
    openApp,
    server,
  }) => {
    const profile = { timeZone: PROVIDER_ZONE, availability: createSlots([1, 6], '08:00', '18:00') };
    const parties = await seedBookingParties(server, {
      providerFields: { prices: { walk: 2000, boarding: 5500, daycare: 4000 }, profile },
    });
    await seedPet(server, { owner: parties.owner, name: 'Mochi', species: 'cat', weightKg: 4.5 });
    const [owner, provider] = await Promise.all([
      openApp(parties.owner, '/find-care', { timezoneId: 'Asia/Tokyo' }),
      openApp(parties.provider, '/', { timezoneId: PROVIDER_ZONE }),
    ]);

    await owner.getByRole('radio', { name: service }).click();
    await pickDate(owner, 'Drop-off', START_DATE);
    await pickDate(owner, 'Pickup', END_DATE);
    await owner.getByRole('checkbox', { name: 'Biscuit' }).click();
    await getTile(owner, 'Sam Rivera').click();
    await getButton(owner, 'Book').click();
    await pickOption(owner, 'Pickup time', '6:00 PM');
    await expect(getShownText(owner, `${service} · ${length}`)).toBeVisible();
    await auditScreen(owner, 'stay-form');
    await getButton(owner, 'Continue').click();
    await expect(getPriceLine(owner, 'Total')).toContainText(total);
    await getButton(owner, 'Request booking').click();
    await expect(getShownText(owner, 'You’ll see it once they accept.')).toBeVisible();
    await expect(getShownText(owner, 'at 6:00 PM (Los Angeles time)')).toBeVisible();
    const [booking] = await listOwnerBookings(server, parties.owner);
    expect(booking).toMatchObject({
      start: createProviderDate(START_DATE, startTime),
      end: createProviderDate(END_DATE, '18:00'),
      pets: [{ name: 'Mochi' }],
    });

    await getTile(provider, 'Mochi').click();
    await getButton(provider, 'Accept').click();
    await expect(getShownText(owner, parties.provider.homeDetails.address)).toBeVisible();
    await expect(getShownText(provider, 'Available from the first day of the stay')).toBeVisible();
    await expect(getButton(provider, 'Check in')).toBeDisabled();
    const now = new Date();
    await server.db.doc(`bookings/${booking.id}`).update({ start: now, end: addHours(now, 48) });
    for (const name of ['Check in', 'Check out', 'Yes, check out']) await getButton(provider, name).click();
    await expect(getShownText(provider, 'Charged', { exact: true })).toBeVisible();
    await expect(getPriceLine(provider, 'You earn')).toContainText(net);

    await getButton(owner, 'Write a review').click();
    await owner.getByRole('radio', { name: '5 stars' }).click();
    await getButton(owner, 'Submit review').click();
    await expect(provider.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
    await expect(getButton(owner, 'Book again')).toBeVisible();
  });
}
