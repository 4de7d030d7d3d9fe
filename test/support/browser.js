import { APP_URL } from '../../dev/environment.js';
import { findChromium } from '../../dev/stack/preflight.js';

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
    '--disable-quic',
  ],
});

/** Signs in through the account chooser; `page` must show Sign-in. */
export async function signInAs(page, { email }) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Another email address').fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor({ state: 'hidden' });
}
