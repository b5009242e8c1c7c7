import type { en } from '../en';

export const reschedule: typeof en.reschedule = {
  title: 'ট্রিপ বদল',
  chooseTrip: 'নতুন ট্রিপ বাছুন',
  noTripsTitle: 'এই দিনে অন্য ট্রিপ নেই',
  noTripsMessage: 'টিকিট শুধু একই রুটের অন্য ট্রিপে নেওয়া যায়।',
  seatsTitle: 'নতুন ট্রিপের সিট',
  pickSeats_one: '{{count}}টি সিট বাছুন',
  pickSeats_other: '{{count}}টি সিট বাছুন',
  oldTrip: 'বর্তমান ট্রিপ',
  newTrip: 'নতুন ট্রিপ',
  seats_one: 'সিট {{seats}}',
  seats_other: 'সিট {{seats}}',
  toCollect: 'নিতে হবে',
  explanations: {
    booking: 'বুকিংয়ের ভাড়া বাকিই থাকবে, তবে নতুন ভাড়া খাটবে।',
    noSurcharge: 'ট্রিপ বাতিল হয়েছিল, তাই বাড়তি ভাড়া মওকুফ।',
    refund: 'কোনো চার্জ নেই। নতুন টিকিট থেকে রিফান্ড দিন।',
    sameFare: 'দুই ট্রিপের ভাড়া একই।',
  },
  consequence: 'পুরোনো টিকিট আর চলবে না। এক টিকিটের ট্রিপ একবারই বদলানো যায়।',
  confirm: 'ট্রিপ বদল নিশ্চিত করুন',
  collect: 'ট্রিপ বদল · {{amount}}',
  holdExpired: 'নতুন সিটের হোল্ডের মেয়াদ শেষ। টিকিট বদলায়নি।',
  pickAgain: 'আবার সিট বাছুন',
  complete: 'ট্রিপ বদল হয়েছে',
};
