import type { en } from '../en';

export const ticketSearch: typeof en.ticketSearch = {
  title: 'টিকিট খুঁজুন',
  field: 'PNR, মোবাইল বা নাম',
  recent: 'সাম্প্রতিক টিকিট',
  results: 'যেসব টিকিট মিলেছে',
  tooShort: 'কমপক্ষে {{minLength}}টি অক্ষর লিখুন',
  dates: 'যাত্রার তারিখ',
  anyDate: 'যাত্রার যেকোনো তারিখ',
  clearDates: 'সব তারিখে খুঁজুন',
  tripCancelled: 'ট্রিপ বাতিল',
  emptyTitle: 'এখনো কোনো টিকিট নেই',
  emptyMessage: 'আপনার কাউন্টারের টিকিট এখানে দেখাবে। খুঁজলে যেকোনো কাউন্টারের টিকিট পাবেন।',
  noMatchesTitle: 'কোনো টিকিট পাওয়া যায়নি',
  noMatchesMessage: 'PNR মিলিয়ে দেখুন, অথবা মোবাইল নম্বর বা নামের অংশ দিয়ে খুঁজুন।',
  offlineMessage: 'শুধু এই ডিভাইসে সেভ করা টিকিটে খোঁজা হয়েছে। সব টিকিটে খুঁজতে সংযোগ চালু করুন।',
  scan: 'টিকিট স্ক্যান করুন',
  scanHelp: 'টিকিটের QR কোডের দিকে ক্যামেরা ধরুন।',
  typePnr: 'PNR লিখে খুঁজুন',
  notATicket: 'এই কোড কোনো টিকিটের নয়।',
};
