import { seedPet, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

test.each(['requested', 'accepted', 'in_progress'])(
  'deletePet is refused while status=%s',
  async (status) => {
    const { owner, pets } = await seedBooking(context, { status });
    await expect(context.callAs(owner, 'deletePet', { petId: pets[0].id })).rejects.toMatchObject({
      code: 'pet-in-active-booking',
    });
    expect(await context.readDocument(`pets/${pets[0].id}`)).not.toBeNull();
  },
);

test('deletePet succeeds, repeatedly, once the booking has ended', async () => {
  const { owner, pets } = await seedBooking(context, { status: 'cancelled' });
  await context.callAs(owner, 'deletePet', { petId: pets[0].id });
  await context.callAs(owner, 'deletePet', { petId: pets[0].id });
  expect(await context.readDocument(`pets/${pets[0].id}`)).toBeNull();
});

test('deletePet refuses the pet of another user', async () => {
  const pet = await seedPet(context, { owner: await seedUser(context) });
  await expect(context.callAs(await seedUser(context), 'deletePet', { petId: pet.id })).rejects.toMatchObject(
    { code: 'not-found' },
  );
});
