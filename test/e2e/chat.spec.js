import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { seedProvider } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedMessage } from '../../dev/seed/seedMessage.js';
import { listDocuments } from '../../functions/middleware/documents.js';
import { sendNotification } from '../../functions/notifications/sendNotification.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { getNotification, setScreenLocked } from '../support/simulatedWalker.js';

const getInput = (page) => page.getByRole('textbox', { name: 'Message' });
const getBubble = (page, text) =>
  page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
const getTab = (page, name) => page.getByRole('tab', { name, exact: true });
const setOffline = (page, isOffline) =>
  page.evaluate((state) => window.simulatorStore.setState(state), { isOffline });

async function sendMessage(page, text) {
  await getInput(page).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 10: a message arrives live with a push, and the input is disabled 25 h after completion', async ({
  openApp,
  server,
}) => {
  const { booking, owner, provider } = await seedBooking(server);
  const [ownerPage, providerPage] = await Promise.all([
    openApp(owner, `/bookings/${booking.id}`),
    openApp(provider, '/messages'),
  ]);
  await getButton(ownerPage, 'Chat').click();
  await expect(getShownText(ownerPage, 'No messages')).toBeVisible();
  await auditScreen(ownerPage, 'chat-empty');
  await sendMessage(ownerPage, 'On my way?');
  await expect(getInput(ownerPage)).toHaveValue('');
  await expect(getTab(providerPage, 'Messages, 1 unread')).toBeVisible();
  await expect(providerPage.getByRole('button', { name: 'Alex Morgan, 1 unread, On my way?' })).toBeVisible();
  await auditScreen(providerPage, 'messages');
  await getNotification(providerPage, 'Alex Morgan. On my way?').click();
  await expect(getBubble(providerPage, 'On my way?')).toBeVisible();

  await test.step('markup, emoji and right-to-left text arrive live, as text', async () => {
    for (const text of [
      '<img src=x onerror="throw 1"><b>5 min</b> &amp; **soon**',
      '🐕‍🦺👍🏽',
      'مرحبا، أنا في الطريق!',
    ]) {
      await sendMessage(providerPage, text);
      await expect(getBubble(ownerPage, text)).toBeInViewport();
    }
    await expect(ownerPage.getByRole('article').locator('img, b')).toHaveCount(0);
    await expect(getShownText(ownerPage, 'مرحبا')).toHaveCSS('direction', 'rtl');
    await auditScreen(ownerPage, 'chat');
  });

  await test.step('text typed while a message is being stored is kept', async () => {
    await getInput(providerPage).fill('Almost there');
    await providerPage.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = () => {
        Storage.prototype.setItem = setItem;
        return new Promise((resolve) => (window.resolveWrite = resolve));
      };
    });
    await getButton(providerPage, 'Send').click();
    await getInput(providerPage).fill('Almost thereHere');
    await providerPage.evaluate(() => window.resolveWrite());
    await expect(getBubble(ownerPage, 'Almost there')).toBeVisible();
    await expect(getInput(providerPage)).toHaveValue('Here');
  });

  await test.step('the Chat button counts what arrives after the chat is left', async () => {
    await getButton(ownerPage, 'Go back').click();
    await sendMessage(providerPage, 'Here now');
    await expect(getNotification(ownerPage, 'Here now')).toBeVisible();
    await getButton(ownerPage, 'Chat, 1 unread').click();
    await expect(getNotification(ownerPage, 'Here now')).toBeHidden();
  });

  await server.db
    .doc(`bookings/${booking.id}`)
    .update({ status: 'completed', completedAt: subHours(new Date(), 25) });
  await expect(getInput(ownerPage)).toBeDisabled();
  await expect(getInput(providerPage)).not.toBeEditable();
  await expect(getBubble(ownerPage, 'On my way?')).toBeVisible();
  await auditScreen(ownerPage, 'chat-closed');
  await getButton(providerPage, 'Go back').click();
  await expect(getTab(providerPage, 'Messages')).toBeVisible();
});

test('unsent messages survive a restart and are sent once, and the window closes on an open screen', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await seedBooking(server, {
    status: 'completed',
    start: subHours(new Date(), 24),
  });
  const messages = server.db.collection(`bookings/${booking.id}/messages`).orderBy('sentAt');
  const page = await openApp(owner, `/bookings/${booking.id}/chat`);
  await sendMessage(page, 'x'.repeat(2001));
  await expect(page.getByText('Use 2,000 characters or fewer.')).toBeVisible();
  await expect(getInput(page)).toHaveValue('x'.repeat(2001));

  await setOffline(page, true);
  await sendMessage(page, 'Thank you!');
  await sendMessage(page, 'Same time next week?');
  await getButton(page, 'Retry').first().click();
  await expect(page.getByText('Not sent')).toHaveCount(2);
  await getInput(page).fill('A draft\nof two lines');
  await auditScreen(page, 'chat-unsent');
  await page.reload();
  await page.waitForFunction(() => window.simulatorStore);
  expect(await listDocuments(messages)).toEqual([]);
  await setOffline(page, false);
  await expect(getBubble(page, 'Same time next week?')).toContainText(/\d:\d\d/);
  await expect(getInput(page)).toHaveValue('A draft\nof two lines');
  expect(await listDocuments(messages)).toMatchObject([
    { text: 'Thank you!' },
    { text: 'Same time next week?' },
  ]);

  const nowMs = addHours(booking.completedAt, 24).getTime();
  await page.route('**/api-getServerTime', (route) => route.fulfill({ json: { result: { nowMs } } }));
  await page.clock.setSystemTime(nowMs);
  await expect(getInput(page)).toBeDisabled();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a long chat opens at its end and pages back, and notifies only while it is off screen', async ({
  openApp,
  server,
}) => {
  const owner = await seedProvider(server, { displayName: 'Maximiliana Featherstonehaugh' });
  const { booking, provider } = await seedBooking(server, { owner });
  const chatPath = `/bookings/${booking.id}/chat`;
  // Anonymized messages fill the history without being counted as unread.
  const batch = server.db.batch();
  for (let index = 0; index < 50; index++) {
    batch.set(server.db.doc(`bookings/${booking.id}/messages/m${index}`), {
      senderId: null,
      text: `Message ${index}`,
      sentAt: subMinutes(new Date(), 100 - index),
    });
  }
  await batch.commit();
  await seedMessage(server, { booking, sender: provider, text: 'Newest' });

  const page = await openApp(owner, '/messages');
  await expect(getShownText(page, 'No messages yet')).toBeVisible();
  await getTab(page, 'Owner 1').click();
  await page.getByRole('button', { name: 'Sam Rivera, 1 unread, Newest' }).click();
  await expect(getBubble(page, 'Newest')).toBeInViewport();

  const inbox = server.db.collection(`users/${owner.id}/notifications`);
  await sendNotification(server, owner.id, {
    id: 'open',
    type: 'message',
    title: 'Open chat',
    body: '',
    link: chatPath,
  });
  await expect.poll(async () => (await inbox.doc('open').get()).get('readAt')).not.toBeNull();
  await expect(getNotification(page, 'Open chat')).toBeHidden();
  await setScreenLocked(page, true);
  await seedMessage(server, { booking, sender: provider, text: 'While locked' });
  await expect(getNotification(page, 'While locked')).toBeVisible();
  await setScreenLocked(page, false);
  await expect(getNotification(page, 'While locked')).toBeHidden();
  await expect(getBubble(page, 'While locked')).toBeInViewport();

  await getBubble(page, 'Newest').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getBubble(page, 'Message 0')).toBeInViewport({ timeout: 250 });
  }).toPass();
  await getInput(page).fill('Back to the end');
  await getInput(page).press('Enter');
  await expect(getBubble(page, 'Back to the end')).toBeInViewport();
});
