import { guardScreen } from '../../../../features/navigation/guard-screen';
import { UsersScreen } from '../../../../features/setup/users/users-screen';

export default guardScreen('users.manage', UsersScreen);
