import type { en } from '../en';

export const common: typeof en.common = {
  weekdays: ['রবি', 'সোম', 'মঙ্গল', 'বুধ', 'বৃহঃ', 'শুক্র', 'শনি'],
  months: ['জানু', 'ফেব্রু', 'মার্চ', 'এপ্রিল', 'মে', 'জুন', 'জুলাই', 'আগস্ট', 'সেপ্টে', 'অক্টো', 'নভে', 'ডিসে'],
  date: '{{weekday}} {{day}} {{month}}',
  dateWithYear: '{{date}} {{year}}',
  dateTime: '{{date}}, {{time}}',
  minutes: '{{minutes}} মিনিট',
  hours: '{{hours}} ঘণ্টা',
  hoursAndMinutes: '{{hours}} ঘণ্টা {{minutes}} মিনিট',
};
