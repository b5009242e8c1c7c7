import { guardScreen } from '../../../../features/navigation/guard-screen';
import { CancelRulesScreen } from '../../../../features/setup/cancel-rules/cancel-rules-screen';

export default guardScreen('setup.manage', CancelRulesScreen);
