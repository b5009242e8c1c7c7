import { guardScreen } from '../../../../features/navigation/guard-screen';
import { RoleListScreen } from '../../../../features/setup/roles/role-list-screen';

export default guardScreen('users.manage', RoleListScreen);
