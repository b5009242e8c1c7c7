import { guardScreen } from '../../../../features/navigation/guard-screen';
import { RolesScreen } from '../../../../features/setup/roles/roles-screen';

export default guardScreen('users.manage', RolesScreen);
