import { guardScreen } from '../../../features/navigation/guard-screen';
import { FaresScreen } from '../../../features/setup/fares/fares-screen';

export default guardScreen('setup.manage', FaresScreen);
