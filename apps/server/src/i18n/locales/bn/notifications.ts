import type { en } from '../en';

export const notifications: typeof en.notifications = {
  trip: '{{routeName}} রুটের কোচ {{coachNumber}} ({{departAt}})',
  tripDelayed: {
    title: 'ট্রিপে দেরি',
    body: '{{trip}} {{duration}} দেরিতে চলছে।',
  },
  tripOnTime: {
    title: 'ট্রিপ আবার সময়মতো',
    body: '{{trip}} এখন সময়মতো চলছে।',
  },
  tripCancelled: {
    title: 'ট্রিপ বাতিল',
    body: '{{trip}} যাবে না। কারণ: {{reason}}',
  },
  layoutChanged: {
    title: 'সিট প্ল্যান বদলেছে',
    body: '{{trip}} এখন {{coachType}} সিট প্ল্যানে চলবে। আপনার যাত্রীদের সিট দেখে নিন।',
  },
  depositRecorded: {
    title: 'জমা নিশ্চিত করতে হবে',
    body: '{{recorderName}} জমা এন্ট্রি করেছেন: {{counterName}} থেকে {{amount}}।',
  },
  depositConfirmed: {
    title: 'জমা নিশ্চিত হয়েছে',
    body: '{{confirmerName}} জমা নিশ্চিত করেছেন: {{counterName}} থেকে {{amount}}।',
  },
  refundApprovalRequested: {
    title: 'রিফান্ডে অনুমোদন লাগবে',
    body: '{{pnr}} টিকিটে {{amount}} রিফান্ডের অনুমোদন চেয়েছেন {{requesterName}}।',
  },
  refundApproved: {
    title: 'রিফান্ড অনুমোদন হয়েছে',
    body: '{{pnr}} টিকিটে {{amount}} রিফান্ড অনুমোদন করেছেন {{approverName}}। এখন দিতে পারেন।',
  },
  latePayment: {
    title: 'দেরিতে আসা পেমেন্ট রিফান্ড দিন',
    body: '{{pnr}} টিকিটের {{amount}} QR পেমেন্ট দেরিতে এসেছে। যাত্রীকে রিফান্ড দিন।',
  },
  wrongCurrencyPayment: {
    title: 'অন্য মুদ্রায় পেমেন্ট এসেছে',
    body: '{{pnr}} টিকিটের {{amount}} QR পেমেন্ট (রেফারেন্স {{reference}}) অন্য মুদ্রায় এসেছে, তাই নেওয়া হয়নি। আপনার পেমেন্ট প্রোভাইডারের মাধ্যমে ফেরত দিন।',
  },
};
