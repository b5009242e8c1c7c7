import { guardScreen } from '../../../../features/navigation/guard-screen';
import { LayoutFormScreen } from '../../../../features/setup/layouts/layout-form-screen';

export default guardScreen('setup.manage', LayoutFormScreen);
