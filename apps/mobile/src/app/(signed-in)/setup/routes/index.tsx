import { guardScreen } from '../../../../features/navigation/guard-screen';
import { RoutesScreen } from '../../../../features/setup/routes/routes-screen';

export default guardScreen('setup.manage', RoutesScreen);
