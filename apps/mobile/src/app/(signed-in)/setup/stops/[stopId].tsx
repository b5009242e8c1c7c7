import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditStopScreen } from '../../../../features/setup/stops/stop-form-screen';

export default guardScreen('setup.manage', EditStopScreen);
