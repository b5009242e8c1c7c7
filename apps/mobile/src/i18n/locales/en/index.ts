import { checkout } from './checkout';
import { common } from './common';
import { dashboard } from './dashboard';
import { dateRange } from './date-range';
import { errors } from './errors';
import { navigation } from './navigation';
import { pendingRequests } from './pending-requests';
import { scanner } from './scanner';
import { seatMap } from './seat-map';
import { session } from './session';
import { setup } from './setup';
import { tickets } from './tickets';
import { tripSearch } from './trip-search';

export const en = {
  checkout,
  common,
  dashboard,
  dateRange,
  errors,
  navigation,
  pendingRequests,
  scanner,
  seatMap,
  session,
  setup,
  tickets,
  tripSearch,
};
