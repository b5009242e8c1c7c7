import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditCancelRuleScreen } from '../../../../features/setup/cancel-rules/cancel-rule-form-screen';

export default guardScreen('setup.manage', EditCancelRuleScreen);
