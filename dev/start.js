// `npm run dev`
import { APP_URL } from './environment.js';
import { createDevContext } from './functions/createDevContext.js';
import { LOGINS } from './seed/logins.js';
import { seedSampleData } from './seed/seedSampleData.js';
import { startScheduler } from './server/startScheduler.js';
import { startWebhookDelivery } from './server/stripe/webhooks.js';
import { OUTPUT_DIRECTORY, runSupervised } from './stack/processes.js';
import { startBackend } from './stack/startBackend.js';
import { startMetro } from './stack/webApp.js';

runSupervised(async () => {
  await startBackend();
  const context = createDevContext();
  await seedSampleData(context);
  startScheduler(context);
  startWebhookDelivery();
  console.log('Building the app…');
  await startMetro();
  console.log(`
Amblepaw is running at ${APP_URL}

Each browser tab is its own user. To watch a live walk:
  1. In one tab, continue as ${LOGINS.walker.displayName}, open today's walk and tap Start Walk.
  2. In another, continue as ${LOGINS.owner.displayName} and open the live walk on Home.
To review an ID, continue as ${LOGINS.verifier.displayName}. Any other email address starts an empty account.

Logs are in ${OUTPUT_DIRECTORY}. Ctrl-C stops everything.`);
});
