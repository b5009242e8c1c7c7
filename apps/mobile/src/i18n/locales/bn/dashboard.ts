import type { en } from '../en';

export const dashboard: typeof en.dashboard = {
  grossSales: { own: 'আজকের মোট বিক্রি', company: 'আজ কোম্পানির মোট বিক্রি' },
  scopes: { own: 'আমার', company: 'সবার' },
  switchScope: { own: 'পুরো কোম্পানির বিক্রি দেখুন', company: 'শুধু নিজের বিক্রি দেখুন' },
  trend: 'গত 7 দিনের মোট বিক্রি',
  netCash: 'নিট ক্যাশ',
  refunds: 'রিফান্ড',
  commission: 'কমিশন',
  shortcuts: { sell: 'টিকিট বিক্রি', find: 'টিকিট খুঁজুন', reports: 'রিপোর্ট', notifications: 'নোটিফিকেশন' },
  ticketsSold: 'বিক্রীত টিকিট',
  seatsHeld: 'হোল্ড করা সিট',
  holds: 'আপনার হোল্ড',
  nextDepartures: 'এরপর ছাড়বে',
  seeAll: 'সব দেখুন',
  freeSeats: '{{seatCount}}টি খালি',
  noDepartures: 'সামনে কোনো ট্রিপ নেই',
  noDeparturesHelp: 'আপনার কাউন্টারের স্টপেজ থেকে যেসব ট্রিপ ছাড়বে তা এখানে দেখাবে।',
  searchTrips: 'ট্রিপ খুঁজুন',
};
