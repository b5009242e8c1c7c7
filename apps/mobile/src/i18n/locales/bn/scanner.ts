import type { en } from '../en';

export const scanner: typeof en.scanner = {
  turnTorchOn: 'লাইট জ্বালান',
  turnTorchOff: 'লাইট নেভান',
  checking: 'কোড যাচাই হচ্ছে',
  openSettings: 'সেটিংস খুলুন',
  denied: {
    title: 'ক্যামেরার অনুমতি নেই',
    message: 'ক্যামেরা শুধু QR কোড পড়তে লাগে। স্ক্যান করতে সেটিংসে অনুমতি দিন।',
  },
  unavailable: {
    title: 'ক্যামেরা চালু হয়নি',
    message: 'হয়তো অন্য অ্যাপ এটি ব্যবহার করছে, অথবা এই ডিভাইসে ক্যামেরা নেই।',
  },
};
