import { guardScreen } from '../../../../features/navigation/guard-screen';
import { StopFormScreen } from '../../../../features/setup/stops/stop-form-screen';

export default guardScreen('setup.manage', StopFormScreen);
