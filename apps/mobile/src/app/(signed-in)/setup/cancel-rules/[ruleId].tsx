import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditCancelRuleScreen } from '../../../../features/setup/cancel-rules/cancel-rule-form-screens';

export default guardScreen('setup.manage', EditCancelRuleScreen);
