import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditTripScreen } from '../../../../features/setup/trips/edit-trip-screen';

export default guardScreen('setup.manage', EditTripScreen);
