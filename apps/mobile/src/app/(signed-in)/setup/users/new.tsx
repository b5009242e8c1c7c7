import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewUserScreen } from '../../../../features/setup/users/new-user-screen';

export default guardScreen('users.manage', NewUserScreen);
