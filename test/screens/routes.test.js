import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { PROJECT_ID } from '../../dev/environment.js';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedSubmission } from '../../dev/seed/seedSubmission.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import { createAppUrl } from '../../functions/domain/links.js';
import { findBareStrings, loadDeviceApp } from '../support/native/deviceApp.js';
import { createTestContext } from '../support/testContext.js';

// The browser tests share this project, and with it the verifier queue. Hooks run in order of declaration.
afterAll(async () => {
  const submissionId = documents.submission.id;
  await server.callAs(users.verifier, 'openSubmission', { submissionId });
  await server.callAs(users.verifier, 'decideSubmission', {
    submissionId,
    status: 'rejected',
    reason: 'id_unreadable',
  });
});

const server = createTestContext({ projectId: PROJECT_ID });
const { phone, disconnectFirestore, fireEvent, openApp, reportLayout, waitFor } = loadDeviceApp();
const { STACK_ROUTES, TAB_ROUTES } = require('../../src/screens/routes.js');

const ROUTES = [
  ...TAB_ROUTES,
  ...STACK_ROUTES,
  { name: 'SignIn', path: 'sign-in' },
  { name: 'Welcome', path: 'welcome' },
];

// Route name, key in `users`, text that appears once the data has loaded, key in `documents`.
const CASES = [
  ['SignIn', 'signedOut', 'Continue with Google'],
  ['Welcome', 'newUser', 'Tell us about you'],
  ['Home', 'owner', /Biscuit is on a walk/],
  ['Home', 'provider', /You earn \$17\.00/],
  ['FindCare', 'owner', 'Sam Rivera'],
  ['Pets', 'owner', /12 kg/],
  ['ProviderSetup', 'provider', 'Approved'],
  ['Earnings', 'provider', 'Pending'],
  ['Inbox', 'owner', 'Sam Rivera'],
  ['VerifierQueue', 'verifier', 'Noor Haddad'],
  ['VerifierDecisions', 'verifier', 'Sam Rivera'],
  ['Settings', 'owner', 'Alex Morgan'],
  ['PetForm', 'owner', 'Delete pet', 'pet'],
  ['ProviderProfile', 'owner', /not a background check/, 'provider'],
  ['BookingForm', 'owner', 'Total $20.00', 'provider'],
  ['BookingDetail', 'owner', '12 Alder Street', 'acceptedWalk'],
  ['UpdatePayment', 'owner', 'Use this card', 'unpaidWalk'],
  ['Chat', 'owner', 'On my way?', 'acceptedWalk'],
  ['ReviewForm', 'owner', 'How did Sam Rivera do?', 'completedWalk'],
  ['ActiveWalk', 'provider', 'Started on another phone', 'runningWalk'],
  ['LiveWalk', 'owner', /^0\.[1-9]\d mi$/, 'runningWalk'],
  ['WalkSummary', 'owner', '100% of the walk recorded', 'completedWalk'],
  ['ProviderAbout', 'provider', 'Bio'],
  ['ProviderServices', 'provider', /You earn \$17\.00/],
  ['ProviderSchedule', 'provider', 'Monday'],
  ['IdentityCheck', 'provider', 'What owners see'],
  ['IdentityHistory', 'provider', 'Staff approved your ID'],
  ['SubmissionReview', 'verifier', 'Approve', 'submission'],
  ['EditProfile', 'owner', 'Your name'],
  ['DeleteAccount', 'owner', 'Delete my account'],
];

const users = {};
const documents = {};

beforeAll(async () => {
  const city = `Port ${randomUUID().slice(0, 8)}`;
  const pickupDetails = { address: '12 Alder Street', entryNotes: null, phone: null };
  const owner = await seedUser(server, { city, pickupDetails });
  const provider = await seedProvider(server, { city });
  const verifier = await seedUser(server, { isVerifier: true });
  Object.assign(users, {
    owner,
    provider,
    verifier,
    signedOut: null,
    newUser: { email: `new-${owner.email}` },
  });

  const { booking: acceptedWalk, pets } = await seedBooking(server, { owner, provider });
  const seedWalkBooking = async (fields) =>
    (await seedBooking(server, { owner, provider, pets, ...fields })).booking;
  const runningWalk = await seedWalkBooking({ status: 'in_progress', start: subMinutes(new Date(), 10) });
  const completedWalk = await seedWalkBooking({ status: 'completed', start: subMinutes(new Date(), 90) });
  const unpaidWalk = await seedWalkBooking({ paymentState: 'failed' });
  for (const booking of [runningWalk, completedWalk]) await seedWalk(server, { booking });
  const message = { bookingId: acceptedWalk.id, senderId: owner.id, text: 'On my way?', sentAt: new Date() };
  await server.db.collection(`bookings/${acceptedWalk.id}/messages`).add(message);

  await seedSubmission(server, { provider, status: 'approved' });
  const applicant = await seedProvider(server, {
    displayName: 'Noor Haddad',
    profile: { verification: 'none' },
  });
  const submission = await seedSubmission(server, { provider: applicant });
  Object.assign(documents, {
    acceptedWalk,
    runningWalk,
    completedWalk,
    unpaidWalk,
    submission,
    provider,
    pet: pets[0],
  });
});

beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

function openRoute(routeName, user, document) {
  const { path } = ROUTES.find(({ name }) => name === routeName);
  return openApp(user, createAppUrl(`/${path.replace(/:\w+\??/, document?.id)}`));
}

async function expectContent(screen, expectedText) {
  await screen.findAllByText(expectedText);
  screen.queryAllByTestId('route-map').forEach(reportLayout);
  expect(findBareStrings(screen.toJSON())).toEqual([]);
}

const pressButton = async (screen, name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('every route is covered', () => {
  const coveredNames = [...CASES.map(([routeName]) => routeName), 'Payment'];
  expect(new Set(coveredNames)).toEqual(new Set(ROUTES.map(({ name }) => name)));
});

for (const [routeName, userKey, expectedText, documentKey] of CASES) {
  test(`${routeName} mounts from its link for ${userKey}`, async () => {
    await expectContent(await openRoute(routeName, users[userKey], documents[documentKey]), expectedText);
  });
}

test('Payment mounts after Booking form', async () => {
  const screen = await openRoute('BookingForm', users.owner, users.provider);
  await pressButton(screen, 'Continue');
  await expectContent(screen, 'Pay with');
});

test('a walk starts from Booking detail, and can be ended after the app is reopened offline', async () => {
  const { booking, provider } = await seedBooking(server, {
    provider: await seedProvider(server, { city: users.owner.city }),
  });
  let screen = await openRoute('BookingDetail', provider, booking);
  await pressButton(screen, 'Start Walk');
  await expectContent(screen, 'Share and start');
  expect(phone.location.state.prompts).toEqual([]);

  await pressButton(screen, 'Share and start');
  await expectContent(screen, 'End Walk');
  expect(phone.notifications.listVisible()).toMatchObject([{ title: 'Your location is being shared' }]);

  // With no listener left, Firestore drops its cached documents, as after a restart.
  screen.unmount();
  await disconnectFirestore();
  screen = await openRoute('Home', provider);
  await pressButton(screen, /^Walking Biscuit/);
  await pressButton(screen, 'End Walk');
  await expectContent(screen, 'Timeline');
  expect(phone.location.state.task).toBeNull();

  await pressButton(screen, 'Done');
  phone.setNetwork('wifi');
  await screen.findByText('Past');
  await waitFor(() => expect(screen.queryByText('Your last walk is still uploading')).toBeNull());
  expect(await server.readDocument(`bookings/${booking.id}`)).toMatchObject({ status: 'completed' });
});
