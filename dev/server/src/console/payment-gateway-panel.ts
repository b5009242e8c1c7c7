import { formatMoney } from '@bus/contract';
import { createNotFoundError } from '@bus/server/errors';
import type { Api } from '@bus/server/http/api';
import { CHARGE_STATUSES, type GatewayCallback } from '@bus/server/services/payment-gateway';
import { z } from 'zod';
import type { DevEnvironment } from '../environment';
import {
  createFakePaymentGateway,
  fakeGatewaySettingsSchema,
  type FakePaymentGateway,
} from '../fakes/fake-payment-gateway';
import type { ConsolePanel, PanelRow } from './panel';

const PATH = '/dev/payment-gateways';
const VISIBLE_CHARGE_COUNT = 5;

const MODE_BY_LABEL = {
  Answer: 'normal',
  'Time out': 'timeout',
  'Lose responses': 'lost_response',
  Refuse: 'refuse',
};

const companyParamsSchema = z.object({ companyCode: z.string() });
const chargeParamsSchema = companyParamsSchema.extend({ paymentId: z.string() });
const chargeUpdateSchema = z.object({
  status: z.enum(CHARGE_STATUSES),
  amountCents: z.int().optional(),
  currency: z.string().optional(),
  shouldSendCallback: z.boolean().default(true),
});

function getGateway({ paymentGateways }: DevEnvironment, companyCode: string): FakePaymentGateway {
  const gateway = paymentGateways.get(companyCode);
  if (!gateway) throw createNotFoundError('payment gateway', companyCode);
  return gateway;
}

/** Resolves to the HTTP status that the server answered with. */
async function sendCallback(api: Api, companyCode: string, callback: GatewayCallback): Promise<number> {
  const response = await api.inject({
    method: 'POST',
    url: `/v1/payment-callbacks/${companyCode}`,
    headers: callback.headers,
    payload: callback.rawBody,
  });
  return response.statusCode;
}

function listGatewayRows(companyCode: string, gateway: FakePaymentGateway): PanelRow[] {
  const modeRow = {
    text: `${companyCode}: ${gateway.settings.mode}`,
    actions: Object.entries(MODE_BY_LABEL).map(([label, mode]) => ({
      label,
      path: `${PATH}/${companyCode}`,
      body: { mode },
    })),
  };
  const recentCharges = [...gateway.charges].slice(-VISIBLE_CHARGE_COUNT).reverse();
  const chargeRows = recentCharges.map(([paymentId, { reference, amountCents, currency, status }]) => {
    const path = `${PATH}/${companyCode}/charges/${paymentId}`;
    const actions = [
      { label: 'Pay', path, body: { status: 'paid' } },
      { label: 'Pay without callback', path, body: { status: 'paid', shouldSendCallback: false } },
      { label: 'Pay a wrong amount', path, body: { status: 'paid', amountCents: amountCents + 100 } },
      { label: 'Fail', path, body: { status: 'failed' } },
      { label: 'Expire', path, body: { status: 'expired' } },
    ];
    return {
      text: `${reference}: ${formatMoney(amountCents, currency)}, ${status}`,
      actions: status === 'paid' ? [] : actions,
    };
  });
  return [modeRow, ...chargeRows];
}

export const paymentGatewayPanel: ConsolePanel = {
  title: 'Payment gateway',

  registerEndpoints(api, environment) {
    api.post(
      `${PATH}/:companyCode`,
      { schema: { params: companyParamsSchema, body: fakeGatewaySettingsSchema.partial() } },
      ({ params, body }) => {
        const gateway = environment.paymentGateways.get(params.companyCode) ?? createFakePaymentGateway();
        environment.paymentGateways.set(params.companyCode, gateway);
        return Object.assign(gateway.settings, body);
      },
    );

    api.get(`${PATH}/:companyCode/charges`, { schema: { params: companyParamsSchema } }, ({ params }) => {
      const { charges } = getGateway(environment, params.companyCode);
      return [...charges].map(([paymentId, charge]) => ({ paymentId, ...charge }));
    });

    api.post(
      `${PATH}/:companyCode/charges/:paymentId`,
      { schema: { params: chargeParamsSchema, body: chargeUpdateSchema } },
      async ({ params: { companyCode, paymentId }, body: { shouldSendCallback, ...changes } }) => {
        const gateway = getGateway(environment, companyCode);
        const charge = gateway.charges.get(paymentId);
        if (!charge) throw createNotFoundError('charge', paymentId);
        Object.assign(charge, changes, { qrText: null });
        if (!shouldSendCallback) return { callbackStatus: null };
        return { callbackStatus: await sendCallback(api, companyCode, gateway.createCallback(paymentId)) };
      },
    );

    api.post(
      `${PATH}/:companyCode/charges/:paymentId/callback`,
      { schema: { params: chargeParamsSchema, body: z.object({ isSignatureValid: z.boolean() }) } },
      async ({ params: { companyCode, paymentId }, body }) => {
        const signer = body.isSignatureValid
          ? getGateway(environment, companyCode)
          : createFakePaymentGateway();
        return { callbackStatus: await sendCallback(api, companyCode, signer.createCallback(paymentId)) };
      },
    );
  },

  async listRows({ db, paymentGateways }) {
    const companies = await db.selectFrom('company').select('code').orderBy('code').execute();
    return companies.flatMap(({ code }) => {
      const gateway = paymentGateways.get(code);
      if (gateway) return listGatewayRows(code, gateway);
      return { text: `${code}: off`, actions: [{ label: 'Turn on', path: `${PATH}/${code}`, body: {} }] };
    });
  },
};
