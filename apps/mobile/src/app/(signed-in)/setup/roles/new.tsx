import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewRoleScreen } from '../../../../features/setup/roles/role-form-screen';

export default guardScreen('users.manage', NewRoleScreen);
