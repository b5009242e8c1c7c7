import type { Api } from '../../http/api';
import { registerCancelRuleEndpoints } from './cancel-rules/endpoints';
import { registerCoachLayoutEndpoints } from './coach-layouts/endpoints';
import { registerCompanyEndpoints } from './company/endpoints';
import { registerCounterEndpoints } from './counters/endpoints';
import { registerFareEndpoints } from './fares/endpoints';
import { registerRoleEndpoints } from './roles/endpoints';
import { registerRouteEndpoints } from './routes/endpoints';
import { registerStopEndpoints } from './stops/endpoints';
import { registerSetupSummaryEndpoints } from './summary/endpoints';
import { registerTripSetupEndpoints } from './trips/endpoints';
import { registerUserEndpoints } from './users/endpoints';

export function registerSetupEndpoints(api: Api): void {
  registerCancelRuleEndpoints(api);
  registerCoachLayoutEndpoints(api);
  registerCompanyEndpoints(api);
  registerCounterEndpoints(api);
  registerFareEndpoints(api);
  registerRoleEndpoints(api);
  registerRouteEndpoints(api);
  registerSetupSummaryEndpoints(api);
  registerStopEndpoints(api);
  registerTripSetupEndpoints(api);
  registerUserEndpoints(api);
}
