import type { PaperWidthMm } from '@bus/contract';
import { type Block, createBanner, createCenteredText, createValueRow, DIVIDER } from '../rendering/blocks';
import { buildPrintDetails, type DocumentContext } from './document-context';

const SCRIPT_SAMPLES = 'Aa · বাংলা · हिन्दी · ไทย · العربية';
const QR_TEXT = 'TEST PAGE';

export function buildTestPageDocument(context: DocumentContext, paperWidthMm: PaperWidthMm): Block[] {
  const { t, actor } = context;
  return [
    createCenteredText(actor.company.name, 'title'),
    createBanner(t('printing.testPage.title')),
    createCenteredText(t('printing.testPage.paperWidth', { paperWidthMm }), 'display'),
    createValueRow(t('printing.testPage.leftEdge'), t('printing.testPage.rightEdge'), 'strong'),
    createCenteredText(t('printing.testPage.help'), 'small'),
    DIVIDER,
    createCenteredText(SCRIPT_SAMPLES, 'body'),
    { type: 'qrCode', text: QR_TEXT },
    ...buildPrintDetails(context),
  ];
}
