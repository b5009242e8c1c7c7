import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { RouteFaresScreen } from '../../../../../features/setup/fares/route-fares-screen';

export default guardScreen('setup.manage', RouteFaresScreen);
