// A stateful stand-in for the Stripe endpoints that the gateway calls, written from the SDK's types and
// Stripe's documented errors. It shows how the app handles each outcome, not that Stripe accepts the calls.
import express from 'express';
import { millisecondsInDay } from 'date-fns/constants';
import { createCardRoutes } from './cardRoutes.js';
import { createConnectRoutes } from './connectRoutes.js';
import { ApiError, createTable } from './store.js';

/** The API key `sk_test_<projectId>` selects the project; the `X-Test-Now` header sets a request's clock. */
function identifyCaller(request, response, next) {
  const projectId = request.get('Authorization')?.match(/^Bearer sk_test_(.+)$/)?.[1];
  if (!projectId) throw new ApiError(401, { message: 'Invalid API key' });
  Object.assign(request, { projectId, nowMs: Number(request.get('X-Test-Now') ?? Date.now()) });
  next();
}

// As at Stripe, a key lasts 24 h, replays failures too, and rejects changed parameters.
function createIdempotencyLayer() {
  const results = new Map();
  return (request, response, next) => {
    const idempotencyKey = request.get('Idempotency-Key');
    if (!idempotencyKey) return next();
    const key = `${request.projectId}/${idempotencyKey}`;
    const fingerprint = JSON.stringify([request.originalUrl, request.body]);
    const result = results.get(key);
    if (result && request.nowMs < result.expiresAtMs) {
      if (result.fingerprint !== fingerprint) throw new ApiError(400, { type: 'idempotency_error' });
      return response.status(result.status).type('json').send(result.json);
    }
    const sendJson = response.json.bind(response);
    response.json = (body) => {
      const expiresAtMs = request.nowMs + millisecondsInDay;
      results.set(key, { fingerprint, expiresAtMs, status: response.statusCode, json: JSON.stringify(body) });
      return sendJson(body);
    };
    return next();
  };
}

function sendApiError(error, request, response, next) {
  if (error instanceof ApiError) response.status(error.status).json({ error: error.fields });
  else next(error);
}

/** Returns the fake as an Express router. */
export function createStripeFake() {
  const charges = createTable('charge', 'ch');
  return express
    .Router()
    .use(express.json(), express.urlencoded({ extended: true }))
    .use(['/v1', '/v2'], identifyCaller, createIdempotencyLayer())
    .use(createCardRoutes({ charges }), createConnectRoutes({ charges }), sendApiError);
}
