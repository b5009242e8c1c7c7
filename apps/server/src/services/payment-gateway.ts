import type { IncomingHttpHeaders } from 'node:http';

export const CHARGE_STATUSES = ['pending', 'paid', 'failed', 'expired', 'cancelled'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export interface ChargeRequest {
  paymentId: string;
  amountCents: number;
  /** An ISO 4217 code in upper case. */
  currency: string;
  expiresAt: Date;
}

/** Identifies a charge, also one whose creation response was lost. */
export interface ChargeLookup {
  paymentId: string;
  /** `Charge.reference`, or null if no response has delivered it yet. */
  reference: string | null;
  /** When the payment was created. A gateway that cannot query by `paymentId` searches from this time. */
  createdAt: Date;
}

export interface Charge {
  status: ChargeStatus;
  /** The amount received if the charge is paid, otherwise the amount requested. */
  amountCents: number;
  /** An ISO 4217 code in upper case. */
  currency: string;
  /** The gateway's own id of the charge, as its statements show it. */
  reference: string;
  /** The text to display as a QR code. Null unless the charge is a pending QR charge. */
  qrText: string | null;
}

export interface GatewayCallback {
  /** The request body exactly as received: the signature covers its bytes. */
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

/** `paymentId` is null for an authentic callback that concerns no payment. It may be any text. */
export type CallbackVerification = { isAuthentic: false } | { isAuthentic: true; paymentId: string | null };

/**
 * One company's account at a payment provider. A payment has at most one charge, so every call is safe to
 * repeat with the same arguments. The asynchronous methods reject with `GatewayUnavailableError`, and the
 * two that create a charge also with `GatewayRefusalError`.
 */
export interface PaymentGateway {
  createQrCharge(request: ChargeRequest): Promise<Charge>;
  /** Absent if the provider cannot charge a customer-presented code. Never log or store `scannedCode`. */
  chargeScannedCode?(request: ChargeRequest, scannedCode: string): Promise<Charge>;
  /** Resolves to null if the payment has no charge. */
  getStatus(lookup: ChargeLookup): Promise<Charge | null>;
  /** Cancels a pending charge. Resolves like `getStatus`: a charge that was paid first is still `paid`. */
  cancelCharge(lookup: ChargeLookup): Promise<Charge | null>;
  /** Never throws. A callback only names a payment; its state comes from `getStatus`. */
  verifyCallback(callback: GatewayCallback): CallbackVerification;
}

/** A timeout, an outage or an unusable response. The gateway may or may not have executed the request. */
export class GatewayUnavailableError extends Error {
  override readonly name = 'GatewayUnavailableError';
}

/** The gateway refused to create the charge. No money has moved, and none will. */
export class GatewayRefusalError extends Error {
  override readonly name = 'GatewayRefusalError';
}
