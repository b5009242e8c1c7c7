import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewRouteScreen } from '../../../../features/setup/routes/route-form-screen';

export default guardScreen('setup.manage', NewRouteScreen);
