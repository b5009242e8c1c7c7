import type { en } from '../en';
import { balances } from './balances';
import { accounts } from './accounts';
import { boarding } from './boarding';
import { checkout } from './checkout';
import { common } from './common';
import { costs } from './costs';
import { dashboard } from './dashboard';
import { dateRange } from './date-range';
import { deposits } from './deposits';
import { departures } from './departures';
import { disruptions } from './disruptions';
import { errors } from './errors';
import { language } from './language';
import { navigation } from './navigation';
import { network } from './network';
import { notifications } from './notifications';
import { pendingRequests } from './pending-requests';
import { reports } from './reports';
import { qrPayment } from './qr-payment';
import { refunds } from './refunds';
import { reschedule } from './reschedule';
import { printing } from './printing';
import { scanner } from './scanner';
import { seatMap } from './seat-map';
import { session } from './session';
import { setup } from './setup';
import { ticketSearch } from './ticket-search';
import { tickets } from './tickets';
import { tripSearch } from './trip-search';

export const bn: typeof en = {
  balances,
  accounts,
  boarding,
  checkout,
  common,
  costs,
  dashboard,
  dateRange,
  deposits,
  departures,
  disruptions,
  errors,
  language,
  navigation,
  network,
  notifications,
  pendingRequests,
  reports,
  qrPayment,
  refunds,
  reschedule,
  printing,
  scanner,
  seatMap,
  session,
  setup,
  ticketSearch,
  tickets,
  tripSearch,
};
