import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditUserScreen } from '../../../../features/setup/users/edit-user-screen';

export default guardScreen('users.manage', EditUserScreen);
