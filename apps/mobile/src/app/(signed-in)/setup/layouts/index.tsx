import { guardScreen } from '../../../../features/navigation/guard-screen';
import { LayoutsScreen } from '../../../../features/setup/layouts/layouts-screen';

export default guardScreen('setup.manage', LayoutsScreen);
