import { BlockSeatsScreen } from '../../../../features/disruptions/block-seats-screen';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('departures.manage', BlockSeatsScreen);
