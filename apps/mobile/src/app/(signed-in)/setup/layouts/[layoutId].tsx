import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditLayoutScreen } from '../../../../features/setup/layouts/layout-form-screen';

export default guardScreen('setup.manage', EditLayoutScreen);
