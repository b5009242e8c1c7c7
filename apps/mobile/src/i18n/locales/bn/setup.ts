import type { en } from '../en';

export const setup: typeof en.setup = {
  title: 'সেটআপ',
  saved: 'সেভ হয়েছে',
  deleted: 'মোছা হয়েছে',
  inUse: {
    referenced: { title: 'এটি এখনো ব্যবহার হচ্ছে', message: 'আগে এগুলো বদলান বা মুছুন, তারপর আবার চেষ্টা করুন।' },
    seatsTaken: {
      title: 'সিট আগেই নেওয়া হয়েছে',
      message:
        'কিছু বদলানো হয়নি, কারণ এতে এই ট্রিপগুলোর টিকিট বা ব্লক করা সিটে প্রভাব পড়ত। দেরি, বাতিল বা কোচ বদলের জন্য “ছাড়ার সূচি” খুলুন।',
    },
    more: 'এগুলো ছাড়া আরও আছে।',
    types: { counter: 'কাউন্টার', fare: 'ভাড়া', route: 'রুট', trip: 'ট্রিপ', user: 'ইউজার' },
  },
};
