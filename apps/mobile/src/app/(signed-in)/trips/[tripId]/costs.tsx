import { CostsScreen } from '../../../../features/costs/costs-screen';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('costs.manage', CostsScreen);
