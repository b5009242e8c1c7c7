import { guardScreen } from '../../../../features/navigation/guard-screen';
import { UserListScreen } from '../../../../features/setup/users/user-list-screen';

export default guardScreen('users.manage', UserListScreen);
