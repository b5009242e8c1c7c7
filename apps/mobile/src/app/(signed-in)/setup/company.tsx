import { guardScreen } from '../../../features/navigation/guard-screen';
import { CompanyScreen } from '../../../features/setup/company/company-screen';

export default guardScreen('setup.manage', CompanyScreen);
