import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewRoleScreen } from '../../../../features/setup/roles/role-screens';

export default guardScreen('users.manage', NewRoleScreen);
