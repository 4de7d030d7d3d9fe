import { seedUser } from '../../dev/seed/seedAccounts.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

async function seedAuthUser() {
  const user = await seedUser(context);
  await context.db.doc(`users/${user.id}`).delete();
  return user;
}

describe('createAccount', () => {
  test('stores a trimmed profile with no roles', async () => {
    const user = await seedAuthUser();
    await context.callAs(user, 'createAccount', { displayName: ' José 李 ', city: 'São Paulo' });
    expect(await context.readDocument(`users/${user.id}`)).toMatchObject({
      displayName: 'José 李',
      googleSub: user.email,
      isProvider: false,
      isVerifier: false,
    });
  });

  test('leaves an existing account unchanged', async () => {
    const user = await seedUser(context, { displayName: 'First', isVerifier: true });
    await context.callAs(user, 'createAccount', { displayName: 'Second', city: 'Oslo' });
    expect(await context.readDocument(`users/${user.id}`)).toMatchObject({
      displayName: 'First',
      isVerifier: true,
    });
  });

  test('refuses role fields in the input', async () => {
    const input = { displayName: 'Alex', city: 'Oslo', isVerifier: true };
    await expect(context.callAs(await seedAuthUser(), 'createAccount', input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('refuses the token of a deleted Auth user', async () => {
    const user = await seedAuthUser();
    await context.auth.deleteUser(user.id);
    await expect(
      context.callAs(user, 'createAccount', { displayName: 'Alex', city: 'Oslo' }),
    ).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('createProviderProfile', () => {
  test('grants the role with an unverified profile', async () => {
    const user = await seedUser(context, { city: 'Zürich' });
    await context.callAs(user, 'createProviderProfile', { timeZone: 'Europe/Zurich' });
    expect(await context.readDocument(`users/${user.id}`)).toMatchObject({ isProvider: true });
    expect(await context.readDocument(`providerProfiles/${user.id}`)).toMatchObject({
      verification: 'none',
      cityKey: 'zurich',
      ratingAvg: 0,
    });
  });

  test('refuses an unknown timeZone', async () => {
    const user = await seedUser(context);
    await expect(
      context.callAs(user, 'createProviderProfile', { timeZone: 'Mars/Olympus' }),
    ).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});
