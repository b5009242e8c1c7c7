import type { en } from '../en';

export const notifications: typeof en.notifications = {
  title: 'নোটিফিকেশন',
  unreadCount: '{{unreadCount}}টি পড়া হয়নি',
  new: 'নতুন',
  markAllRead: 'সব পড়েছি',
  emptyTitle: 'কোনো নোটিফিকেশন নেই',
  emptyMessage: 'দেরি, বাতিল ট্রিপ, রিফান্ড অনুমোদন ও জমার খবর এখানে দেখাবে।',
  checkAgain: 'আবার দেখুন',
  channelName: 'ট্রিপ, রিফান্ড ও জমা',
  deniedMessage: 'নোটিফিকেশন বন্ধ। দেরি ও বাতিলের খবর শুধু এই তালিকা খুললেই দেখবেন।',
  openSettings: 'সেটিংস',
  live: 'লাইভ',
  liveDescription: 'সিট সাথে সাথে আপডেট হচ্ছে',
};
