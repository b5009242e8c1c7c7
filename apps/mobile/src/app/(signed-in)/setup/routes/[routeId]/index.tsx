import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { EditRouteScreen } from '../../../../../features/setup/routes/route-form-screen';

export default guardScreen('setup.manage', EditRouteScreen);
