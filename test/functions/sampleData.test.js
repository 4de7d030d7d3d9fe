import { LOGINS } from '../../dev/seed/logins.js';
import { seedSampleData } from '../../dev/seed/seedSampleData.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

test('the sample data supports the tour in the README', async () => {
  await seedSampleData(context);
  const readProfile = ({ id }) => context.readDocument(`providerProfiles/${id}`);
  expect(await readProfile(LOGINS.walker)).toMatchObject({ verification: 'approved', ratingCount: 3 });
  expect(await readProfile(LOGINS.pendingProvider)).toMatchObject({ verification: 'pending' });
  expect((await context.readDocument('walkSessions/past-walk')).distanceM).toBeGreaterThan(1000);

  await context.callAs(LOGINS.walker, 'startWalk', { bookingId: 'upcoming-walk', deviceId: 'device' });
  expect(await context.readDocument('walkSessions/upcoming-walk')).toMatchObject({
    state: 'active',
    ownerId: LOGINS.owner.id,
  });
});
