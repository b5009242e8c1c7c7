import { chargeInputSchema, chargeStateSchema, companyCodeSchema, idParamsSchema } from '@bus/contract';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { handleCallback } from './handle-callback';
import { pollCharge, requestCharge } from './request-charge';

/** A plugin of its own, so that only this endpoint receives the unparsed body that a signature covers. */
async function registerCallbackEndpoint(api: Api): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post(
    '/payment-callbacks/:companyCode',
    {
      config: { permission: 'public' },
      schema: {
        summary: "Receive a signed callback from a company's payment gateway",
        params: z.object({ companyCode: companyCodeSchema }),
        response: { 200: z.object({ isReceived: z.boolean() }) },
      },
    },
    async ({ params, headers, body }) => {
      const rawBody = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      await handleCallback(api.dependencies, params.companyCode, { rawBody, headers });
      return { isReceived: true };
    },
  );
}

export function registerChargeEndpoints(api: Api): void {
  // The gateway deduplicates by payment id, so these two endpoints need no Idempotency-Key.
  api.post(
    '/payments/:id/charge',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: "Get a pending payment's QR code from the gateway, or charge a scanned code",
        params: idParamsSchema,
        body: chargeInputSchema.nullish(),
        response: { 200: chargeStateSchema },
      },
    },
    (request) => requestCharge(request.actorContext, request.params.id, request.body ?? {}),
  );

  api.post(
    '/payments/:id/poll',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Ask the gateway for the status of a pending payment',
        params: idParamsSchema,
        response: { 200: chargeStateSchema },
      },
    },
    (request) => pollCharge(request.actorContext, request.params.id),
  );

  api.register(registerCallbackEndpoint);
}
