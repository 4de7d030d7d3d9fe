import { createAppUrl, EARNINGS_PATH } from '../domain/links.js';

/** Returns the HTML page that leads from Stripe's site back to the app. It contains no request data. */
export function renderReturnPage({ isExpired }) {
  const [title, message] = isExpired
    ? ['This link has expired', 'Open Earnings in the app to get a new one.']
    : ['You can go back to the app', 'Earnings shows whether your payouts are ready.'];
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Amblepaw payouts</title>
  <style>
    body { margin: 25vh 24px; font: 16px/1.4 system-ui, sans-serif; text-align: center; color: #4B4C3B; background: #F6F6F6; }
    h1 { font-size: 24px; font-weight: 600; }
    a { display: inline-block; padding: 13px 24px; border-radius: 8px; font-weight: 600; text-decoration: none; color: white; background: #6A6C51; }
  </style>
  <main>
    <h1>${title}</h1>
    <p>${message}</p>
    <a href="${createAppUrl(EARNINGS_PATH)}">Open Amblepaw</a>
  </main>
</html>`;
}
