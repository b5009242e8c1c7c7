import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditRoleScreen } from '../../../../features/setup/roles/role-form-screen';

export default guardScreen('users.manage', EditRoleScreen);
