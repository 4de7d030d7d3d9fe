// Addresses and settings of the local stack, for both Node and the app bundle.

export const PROJECT_ID = 'demo-amblepaw';
export const HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
export const CURRENCY = 'USD';

const BASE_PORTS = {
  app: 8081,
  devServer: 5002,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
);

export const APP_URL = `http://localhost:${PORTS.app}`;
export const DEV_SERVER_URL = `http://${HOST}:${PORTS.devServer}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const STRIPE_WEBHOOK_SECRET = 'whsec_local';
