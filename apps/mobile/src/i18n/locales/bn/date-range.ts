import type { en } from '../en';

export const dateRange: typeof en.dateRange = {
  title: 'তারিখ বাছুন',
  presets: {
    today: 'আজ',
    yesterday: 'গতকাল',
    tomorrow: 'আগামীকাল',
    next7Days: 'আগামী 7 দিন',
    last7Days: 'গত 7 দিন',
    last30Days: 'গত 30 দিন',
    thisMonth: 'এই মাস',
    lastMonth: 'গত মাস',
  },
  anyDate: 'যেকোনো তারিখ',
  help: 'আগে প্রথম দিন, তারপর শেষ দিন চাপুন।',
  apply: '{{dates}} দেখুন',
  tooLong: 'এতে {{dayCount}} দিন হয়। সর্বোচ্চ {{maxDayCount}} দিন বাছুন।',
};
