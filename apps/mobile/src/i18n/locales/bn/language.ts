import type { en } from '../en';

export const language: typeof en.language = {
  title: 'ভাষা',
  help: 'এই ডিভাইসের স্ক্রিন, নোটিফিকেশন ও প্রিন্টে',
  current: 'ভাষা: {{languageName}}',
};
