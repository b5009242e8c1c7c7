import type { en } from '../en';

export const balances: typeof en.balances = {
  ownTitle: 'আমার হিসাব',
  title: 'স্টাফদের ব্যালেন্স',
  staffTitle: 'স্টাফের হিসাব',
  owedToOffice: 'অফিসের পাওনা ক্যাশ',
  owedByOffice: 'অফিস যে ক্যাশ ফেরত দেবে',
  terms: {
    cashSalesCents: 'ক্যাশে বিক্রি',
    cashRefundsCents: 'ক্যাশে রিফান্ড',
    cashOverpaymentRefundsCents: 'বাড়তি পেমেন্টের ক্যাশ রিফান্ড',
    cashCostsCents: 'ক্যাশে দেওয়া খরচ',
    confirmedDepositsCents: 'নিশ্চিত জমা',
  },
  balance: 'ব্যালেন্স',
  pendingDeposits: 'নিশ্চিত হওয়ার অপেক্ষায় জমা',
  pendingAmount: '{{amount}} অপেক্ষায়',
  cashInHand: 'ড্রয়ারে থাকার কথা',
  commission: 'কমিশন',
  periods: { day: 'দিন', week: 'সপ্তাহ', month: 'মাস' },
  currentPeriods: { day: 'আজ', week: 'এই সপ্তাহ', month: 'এই মাস' },
  noCommission: {
    day: 'গত {{periodCount}} দিনে কোনো কমিশন নেই।',
    week: 'গত {{periodCount}} সপ্তাহে কোনো কমিশন নেই।',
    month: 'গত {{periodCount}} মাসে কোনো কমিশন নেই।',
  },
  transactionFilters: { all: 'সব', cash: 'ক্যাশ', commission: 'কমিশন' },
  noTransactions: 'এখনো কোনো লেনদেন নেই',
  noTransactionsHelp: 'প্রতিটি বিক্রি, রিফান্ড, খরচ ও জমা এখানে দেখাবে।',
  sellTicket: 'টিকিট বিক্রি করুন',
  search: 'নাম দিয়ে খুঁজুন',
};
