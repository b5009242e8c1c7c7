import type { en } from '../en';

export const session: typeof en.session = {
  appName: 'বাস টিকিট কাউন্টার',
  signIn: 'লগইন',
  companyCode: 'কোম্পানি কোড',
  username: 'ইউজারনেম',
  password: 'পাসওয়ার্ড',
  showPassword: 'পাসওয়ার্ড দেখান',
  hidePassword: 'পাসওয়ার্ড লুকান',
  fieldErrors: {
    companyCode: 'কোম্পানি কোড লিখুন।',
    username: 'ইউজারনেম লিখুন।',
    password: 'পাসওয়ার্ড লিখুন।',
  },
  unavailable: 'লগইন করা যাচ্ছে না। সার্ভার সাড়া দিচ্ছে না। {{seconds}} সেকেন্ড পর আবার চেষ্টা হবে।',
  signOutReasons: {
    inactive: '12 ঘণ্টা কোনো কাজ না হওয়ায় লগআউট হয়ে গেছে।',
    expired: 'আপনার সেশন শেষ। আবার লগইন করুন।',
  },
  noCounter: 'কাউন্টার নেই',
  signOut: 'লগআউট',
  signOutTitle: 'লগআউট করবেন?',
  confirmSignOut: 'এখনই লগআউট করুন',
  signOutMessage: 'এই ডিভাইসে সেভ করা টিকিট ও রিপোর্ট মুছে যাবে। আবার লগইন করতে সংযোগ লাগবে।',
};
