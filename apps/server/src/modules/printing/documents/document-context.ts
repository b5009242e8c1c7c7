import { type Actor, formatMoney, type Language } from '@bus/contract';
import type { ActorContext } from '../../../context';
import { formatDateTime } from '../../../i18n/format';
import { getTranslator, type Translator } from '../../../i18n/translator';
import { formatTimestamp } from '../../../values/business-time';
import { type Block, createCenteredText } from '../rendering/blocks';

/** What every document needs besides its own data. */
export interface DocumentContext {
  t: Translator;
  actor: Actor;
  printedAt: string;
  formatMoney: (amountCents: number) => string;
}

export function createDocumentContext({ actor, clock }: ActorContext, language: Language): DocumentContext {
  return {
    t: getTranslator(language),
    actor,
    printedAt: formatTimestamp(clock.now(), actor.company.timezone),
    formatMoney: (amountCents) => formatMoney(amountCents, actor.company.currency),
  };
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Says when, where and by whom the document was printed. */
export function buildPrintDetails({ t, actor, printedAt }: DocumentContext): Block[] {
  const time = t('printing.printedAt', { time: formatDateTime(t, printedAt) });
  return [
    createCenteredText(time, 'small'),
    createCenteredText(joinDetails(actor.user.displayName, actor.counter?.name), 'small'),
  ];
}
