import type { en } from '../en';

export const navigation: typeof en.navigation = {
  home: 'হোম',
  sell: 'বিক্রি',
  tickets: 'টিকিট',
  reports: 'রিপোর্ট',
  more: 'আরও',
  goHome: 'হোমে যান',
  deniedTitle: 'আপনার পদে এর অনুমতি নেই',
  deniedMessage: 'এই স্ক্রিন দরকার হলে অ্যাডমিনকে বলুন।',
  crashTitle: 'স্ক্রিনটি কাজ করছে না',
  crashMessage: 'আপনার বিক্রি সার্ভারে নিরাপদ আছে। কাজ চালাতে অ্যাপ আবার খুলুন।',
  reopen: 'আবার খুলুন',
  notFoundTitle: 'এখানে কিছু নেই',
  notFoundMessage: 'এই লিংকে কোনো স্ক্রিন নেই।',
};
