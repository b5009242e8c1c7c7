import { ChangeCoachScreen } from '../../../../features/disruptions/change-coach-screen';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('departures.manage', ChangeCoachScreen);
