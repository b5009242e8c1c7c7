import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewTripScreen } from '../../../../features/setup/trips/new-trip-screen';

export default guardScreen('setup.manage', NewTripScreen);
