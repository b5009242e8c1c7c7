import { guardScreen } from '../../../features/navigation/guard-screen';
import { SetupHomeScreen } from '../../../features/setup/home/setup-home-screen';

export default guardScreen(['setup.manage', 'users.manage'], SetupHomeScreen);
