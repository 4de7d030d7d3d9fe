import { Router } from 'express';
import { DEV_SERVER_URL } from '../../environment.js';
import { ApiError, createId, createTable } from './store.js';

// The buttons of the page that stands in for Stripe's onboarding form and dashboard.
const OUTCOMES = {
  active: { label: 'Finish setup', status: 'active' },
  pending: { label: 'Leave in review', status: 'pending' },
  restricted: { label: 'Finish later', status: 'restricted' },
  refusing: { label: 'Refuse transfers', status: 'active', refusesTransfers: true },
};

const ACCOUNT_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test payout account</title>
  <style>body { margin: 24px; font-family: system-ui; } button { display: block; margin: 8px 0; padding: 12px; font: inherit; }</style>
  <h1>Test payout account</h1>
  <p>This page stands in for Stripe. Choose what happens to the account.</p>
  <form method="post">
    ${Object.entries(OUTCOMES)
      .map(([name, { label }]) => `<button name="outcome" value="${name}">${label}</button>`)
      .join('')}
  </form>
</html>`;

const getCapability = (account) =>
  account.configuration.recipient.capabilities.stripe_balance.stripe_transfers;

/** Connect accounts, their hosted page, and transfers. */
export function createConnectRoutes({ charges }) {
  const accounts = createTable('v2.core.account', 'acct');
  const links = createTable('v2.core.account_link', 'link');
  const transfers = createTable('transfer', 'tr');
  const router = Router();

  router.post('/v2/core/accounts', ({ projectId, body }, response) => {
    const account = accounts.insert(projectId, body);
    getCapability(account).status = 'restricted';
    response.json(account);
  });

  router.get('/v2/core/accounts/:accountId', ({ params }, response) =>
    response.json(accounts.get(params.accountId)),
  );

  router.post('/v2/core/account_links', ({ projectId, body }, response) => {
    accounts.get(body.account, 'account');
    const link = links.insert(projectId, body);
    response.json({ ...link, url: `${DEV_SERVER_URL}/connect/${link.id}` });
  });

  router.get('/connect/:linkId', (request, response) => response.send(ACCOUNT_PAGE));

  router.post('/connect/:linkId', ({ params, body }, response) => {
    const link = links.get(params.linkId);
    const urls = link.use_case[link.use_case.type];
    if (link.isUsed) return response.redirect(urls.refresh_url);
    link.isUsed = true;
    const { status, refusesTransfers } = OUTCOMES[body.outcome];
    const account = Object.assign(accounts.get(link.account), { refusesTransfers });
    getCapability(account).status = status;
    return urls.return_url
      ? response.redirect(urls.return_url)
      : response.send('Saved. You can close this tab.');
  });

  router.post('/v1/transfers', ({ projectId, body }, response) => {
    const account = accounts.get(body.destination, 'destination');
    if (!charges.get(body.source_transaction, 'source_transaction').captured) {
      throw new ApiError(400, { message: 'The charge is not captured', param: 'source_transaction' });
    }
    if (getCapability(account).status !== 'active' || account.refusesTransfers) {
      throw new ApiError(400, { code: 'transfers_not_allowed' });
    }
    response.json(transfers.insert(projectId, { ...body, amount: Number(body.amount), reversed: false }));
  });

  router.get('/v1/transfers', ({ projectId, query }, response) => {
    response.json(transfers.list(projectId, { transfer_group: query.transfer_group }));
  });

  router.post('/v1/transfers/:transferId/reversals', ({ params }, response) => {
    const transfer = transfers.get(params.transferId);
    if (transfer.reversed) throw new ApiError(400, { message: 'The transfer is already fully reversed' });
    transfer.reversed = true;
    response.json({ id: createId('trr'), object: 'transfer_reversal', transfer: transfer.id });
  });

  return router;
}
