import { anonymousClient, readBody } from './api-client';

function getGatewayPath(company) {
  return `/dev/payment-gateways/${company.code}`;
}

/**
 * Gives `company` a fake gateway, or changes its settings: `canChargeScannedCode` (default true) and
 * `scannedCodeStatus` (`paid`, the default, `pending` or `failed`).
 */
export async function enablePaymentGateway(company, settings = {}) {
  await readBody(anonymousClient.post(getGatewayPath(company), settings));
}

/** `mode` is `normal`, `timeout` (calls never arrive), `lost_response` (calls are executed) or `refuse`. */
export async function setGatewayMode(company, mode) {
  await enablePaymentGateway(company, { mode });
}

/** Resolves to `[{ paymentId, status, amountCents, currency, reference, qrText }]`, oldest first. */
export function listCharges(company) {
  return readBody(anonymousClient.get(`${getGatewayPath(company)}/charges`));
}

/**
 * Overwrites the status of a charge, also of a cancelled one, and resolves to the callback's HTTP status.
 * `options` has `shouldSendCallback` (default true), and `amountCents` and `currency` for a wrong payment.
 */
export async function setChargeStatus(company, paymentId, status, options = {}) {
  const path = `${getGatewayPath(company)}/charges/${paymentId}`;
  return (await readBody(anonymousClient.post(path, { status, ...options }))).callbackStatus;
}

/** Sends a callback without changing the charge, and resolves to its HTTP status. */
export async function sendGatewayCallback(company, paymentId, { isSignatureValid = true } = {}) {
  const path = `${getGatewayPath(company)}/charges/${paymentId}/callback`;
  return (await readBody(anonymousClient.post(path, { isSignatureValid }))).callbackStatus;
}
