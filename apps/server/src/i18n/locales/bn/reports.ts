import type { en } from '../en';

export const reports: typeof en.reports = {
  // These two groups name worksheets, so each text has at most 31 characters.
  titles: {
    daily: 'দৈনিক বিক্রি',
    date: 'তারিখ অনুযায়ী বিক্রি',
    coach: 'কোচ অনুযায়ী বিক্রি',
    counter: 'কাউন্টার অনুযায়ী বিক্রি',
  },
  sheets: {
    transactions: 'লেনদেন',
    typedReferences: 'টাইপ করা রেফারেন্স',
    gatewayPayments: 'গেটওয়ে থেকে নিশ্চিত',
  },
  range: '{{fromDate}} থেকে {{toDate}}',
  allAgents: 'সব এজেন্ট',
  currency: 'মুদ্রা: {{currency}}',
  total: 'মোট',
  noCounter: 'কাউন্টার নেই',
  rowHeadings: { daily: 'পেমেন্টের মাধ্যম', date: 'তারিখ', coach: 'কোচ', counter: 'কাউন্টার' },
  figures: {
    tripCount: 'ট্রিপ',
    loadFactor: 'সিট ভরার হার',
    soldTicketCount: 'টিকিট',
    grossSalesCents: 'মোট বিক্রি',
    refundsCents: 'রিফান্ড',
    netSalesCents: 'নিট বিক্রি',
    netCashCents: 'নিট ক্যাশ',
    commissionCents: 'কমিশন',
    overpaymentsCents: 'বাড়তি পেমেন্ট',
    transfersCents: 'ট্রিপ বদলের ভাড়া',
    costsCents: 'খরচ',
    marginCents: 'লাভ',
  },
  transactionHeadings: {
    time: 'সময়',
    type: 'ধরন',
    pnr: 'PNR',
    reference: 'রেফারেন্স',
    amount: 'পরিমাণ',
    user: 'স্টাফ',
  },
  channels: {
    cash: 'ক্যাশ',
    card: 'কার্ড, টাইপ করা রেফারেন্স',
    qr: 'QR, টাইপ করা রেফারেন্স',
    gateway: 'QR, গেটওয়ে থেকে নিশ্চিত',
  },
  entryTypes: {
    sale: 'বিক্রি',
    refund: 'রিফান্ড',
    commission: 'কমিশন',
    deposit: 'অফিসে জমা',
    cost: 'ট্রিপের খরচ',
    overpayment: 'বাড়তি পেমেন্ট',
    transfer: 'ট্রিপ বদলের ভাড়া',
  },
};
