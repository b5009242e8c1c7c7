import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { ReturnRouteScreen } from '../../../../../features/setup/routes/route-form-screen';

export default guardScreen('setup.manage', ReturnRouteScreen);
