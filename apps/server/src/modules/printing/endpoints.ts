import {
  dailySummaryPrintInputSchema,
  idParamsSchema,
  printFailureInputSchema,
  printInputSchema,
  printoutSchema,
  ticketImageSchema,
  ticketPrintoutSchema,
} from '@bus/contract';
import fastifyCompress from '@fastify/compress';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { getRequestLanguage } from '../../i18n/request-language';
import { getManifest } from '../departures/get-manifest';
import { getDailyReport } from '../reports/get-daily-report';
import { buildDailySummaryDocument } from './documents/daily-summary-document';
import { createDocumentContext } from './documents/document-context';
import { buildManifestDocument } from './documents/manifest-document';
import { buildTestPageDocument } from './documents/test-page-document';
import { getRefundReceipt, recordTicketPrint, shareTicket, ticketPrintSchema } from './print-ticket';
import { recordPrintFailure } from './record-print-failure';
import { renderPrintout } from './rendering/render-document';

function registerTicketDocumentEndpoints(api: Api): void {
  api.post(
    '/tickets/:id/prints',
    {
      config: { permission: 'tickets.print' },
      schema: {
        summary: 'Count a print of a ticket, and render it',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: printInputSchema,
        response: { 201: ticketPrintoutSchema },
      },
    },
    async (request, reply) => {
      const { isCopy, blocks } = await runIdempotent(request, ticketPrintSchema, (context) =>
        recordTicketPrint(context, request.params.id, getRequestLanguage(request)),
      );
      reply.code(201);
      return { isCopy, ...(await renderPrintout(blocks, request.body.paperWidthMm)) };
    },
  );

  api.post(
    '/tickets/:id/shares',
    {
      config: { permission: 'tickets.print' },
      schema: {
        summary: 'Log that a ticket is shared, and render it as an image',
        params: idParamsSchema,
        response: { 201: ticketImageSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return shareTicket(request.actorContext, request.params.id, getRequestLanguage(request));
    },
  );

  api.post(
    '/tickets/:id/refund-receipt/prints',
    {
      config: { permission: 'tickets.print' },
      schema: {
        summary: "Render the receipt of a ticket's refunds",
        params: idParamsSchema,
        body: printInputSchema,
        response: { 200: printoutSchema },
      },
    },
    async (request) => {
      const blocks = await getRefundReceipt(
        request.actorContext,
        request.params.id,
        getRequestLanguage(request),
      );
      return renderPrintout(blocks, request.body.paperWidthMm);
    },
  );
}

function registerReportDocumentEndpoints(api: Api): void {
  api.post(
    '/trips/:id/manifest/prints',
    {
      config: { permission: 'manifests.view' },
      schema: {
        summary: "Render a trip's manifest",
        params: idParamsSchema,
        body: printInputSchema,
        response: { 200: printoutSchema },
      },
    },
    async (request) => {
      const manifest = await getManifest(request.actorContext, request.params.id);
      const context = createDocumentContext(request.actorContext, getRequestLanguage(request));
      return renderPrintout(buildManifestDocument(context, manifest), request.body.paperWidthMm);
    },
  );

  api.post(
    '/reports/daily/prints',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Render the summary of a business date',
        body: dailySummaryPrintInputSchema,
        response: { 200: printoutSchema },
      },
    },
    async (request) => {
      const { date, agentId, paperWidthMm } = request.body;
      const report = await getDailyReport(request.actorContext, { fromDate: date, toDate: date, agentId });
      const context = createDocumentContext(request.actorContext, getRequestLanguage(request));
      return renderPrintout(buildDailySummaryDocument(context, report), paperWidthMm);
    },
  );
}

function registerPrinterEndpoints(api: Api): void {
  api.post(
    '/test-page/prints',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Render the printer test page',
        body: printInputSchema,
        response: { 200: printoutSchema },
      },
    },
    (request) => {
      const { paperWidthMm } = request.body;
      const context = createDocumentContext(request.actorContext, getRequestLanguage(request));
      return renderPrintout(buildTestPageDocument(context, paperWidthMm), paperWidthMm);
    },
  );

  api.post(
    '/print-failures',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Report that a print failed on the device', body: printFailureInputSchema },
    },
    async (request, reply) => {
      await recordPrintFailure(request.actorContext, request.body);
      return reply.code(204).send();
    },
  );
}

export function registerPrintingEndpoints(parentApi: Api): void {
  // The child context limits compression to these endpoints.
  parentApi.register(async (api: Api) => {
    await api.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
    registerTicketDocumentEndpoints(api);
    registerReportDocumentEndpoints(api);
    registerPrinterEndpoints(api);
  });
}
