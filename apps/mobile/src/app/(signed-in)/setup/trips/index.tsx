import { guardScreen } from '../../../../features/navigation/guard-screen';
import { TripsScreen } from '../../../../features/setup/trips/trips-screen';

export default guardScreen('setup.manage', TripsScreen);
