export const DEMO_PASSWORD = 'demo1234';
export const DEMO_TIMEZONE = 'Asia/Dhaka';

export function getDemoTime(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+06:00`);
}

export const DEMO_CANCEL_RULES = [
  { minHoursBeforeDeparture: 48, feePercent: 0 },
  { minHoursBeforeDeparture: 24, feePercent: 10 },
  { minHoursBeforeDeparture: 2, feePercent: 25 },
];

export const DEMO_COUNTERS = [
  { name: 'Sayedabad counter', stopName: 'Dhaka Sayedabad' },
  { name: 'Cumilla counter', stopName: 'Cumilla' },
];

export const DEMO_USERS = [
  {
    username: 'supervisor',
    displayName: 'Shirin Akter',
    roleName: 'supervisor',
    counterName: 'Sayedabad counter',
  },
  { username: 'agent1', displayName: 'Arif Hossain', roleName: 'agent', counterName: 'Sayedabad counter' },
  { username: 'agent2', displayName: 'Mitu Das', roleName: 'agent', counterName: 'Cumilla counter' },
];

/** In `rowPattern` a digit is a seat and a space is the aisle. */
export const DEMO_LAYOUTS = [
  { name: 'Non-AC', rowCount: 10, rowPattern: '12 34' },
  { name: 'AC', rowCount: 9, rowPattern: '1 23' },
];

export interface DemoRoute {
  name: string;
  offsetMinutesByStopName: Record<string, number>;
  dailyTrips: { time: string; layoutName: string; coachNumber: string }[];
}

export const DEMO_ROUTES: DemoRoute[] = [
  {
    name: 'Dhaka – Chattogram',
    offsetMinutesByStopName: { 'Dhaka Sayedabad': 0, Cumilla: 135, Feni: 210, Chattogram: 330 },
    dailyTrips: [
      { time: '07:30', layoutName: 'Non-AC', coachNumber: '112' },
      { time: '11:30', layoutName: 'AC', coachNumber: '301' },
      { time: '19:30', layoutName: 'AC', coachNumber: '214' },
    ],
  },
  {
    name: 'Dhaka – Cox’s Bazar',
    offsetMinutesByStopName: { 'Dhaka Sayedabad': 0, Cumilla: 135, Chattogram: 330, 'Cox’s Bazar': 570 },
    dailyTrips: [{ time: '23:30', layoutName: 'AC', coachNumber: '405' }],
  },
  {
    name: 'Dhaka – Sylhet',
    offsetMinutesByStopName: { 'Dhaka Sayedabad': 0, Bhairab: 120, Sylhet: 360 },
    dailyTrips: [{ time: '15:45', layoutName: 'Non-AC', coachNumber: '108' }],
  },
  {
    name: 'Chattogram – Dhaka',
    offsetMinutesByStopName: { Chattogram: 0, Feni: 120, Cumilla: 195, 'Dhaka Sayedabad': 330 },
    dailyTrips: [{ time: '14:30', layoutName: 'Non-AC', coachNumber: '112' }],
  },
];

/** Invented people. Their phone numbers count up from 01700000100. */
export const DEMO_PASSENGERS = [
  { name: 'Nusrat Jahan', gender: 'female' },
  { name: 'Tanvir Hasan', gender: 'male' },
  { name: 'সালমা আক্তার', gender: 'female' },
  { name: 'Imran Kabir', gender: 'male' },
  { name: 'Farzana Rahman', gender: 'female' },
  { name: 'Rafiq Mia', gender: 'male' },
  { name: 'রহিমা বেগম', gender: 'female' },
  { name: 'Kamal Uddin', gender: 'male' },
  { name: 'Priya Saha', gender: 'female' },
  { name: 'Mahbub Alam', gender: 'male' },
  { name: 'Sabina Yasmin', gender: 'female' },
] as const;
