const SYMBOL_BY_CURRENCY: Record<string, string> = {
  BDT: '৳',
  BRL: 'R$',
  EUR: '€',
  GBP: '£',
  IDR: 'Rp',
  INR: '₹',
  JPY: '¥',
  MYR: 'RM',
  NGN: '₦',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  USD: '$',
  VND: '₫',
};

const INDIAN_GROUPING_CURRENCIES = ['BDT', 'INR', 'NPR'];
const INDIAN_FORMAT = new Intl.NumberFormat('en-IN');
const INTERNATIONAL_FORMAT = new Intl.NumberFormat('en-US');

/** Formats with grouping, without a symbol, and with decimals only when they are not zero. */
export function formatAmount(amountCents: number, currency: string): string {
  const format = INDIAN_GROUPING_CURRENCIES.includes(currency) ? INDIAN_FORMAT : INTERNATIONAL_FORMAT;
  const absoluteCents = Math.abs(amountCents);
  const fraction = absoluteCents % 100 === 0 ? '' : `.${String(absoluteCents % 100).padStart(2, '0')}`;
  return `${amountCents < 0 ? '−' : ''}${format.format(Math.floor(absoluteCents / 100))}${fraction}`;
}

export function getCurrencySymbol(currency: string): string {
  return SYMBOL_BY_CURRENCY[currency] ?? `${currency}\u00a0`;
}

export function formatMoney(amountCents: number, currency: string): string {
  const sign = amountCents < 0 ? '−' : '';
  return `${sign}${getCurrencySymbol(currency)}${formatAmount(Math.abs(amountCents), currency)}`;
}
