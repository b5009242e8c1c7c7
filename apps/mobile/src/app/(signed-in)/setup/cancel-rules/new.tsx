import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewCancelRuleScreen } from '../../../../features/setup/cancel-rules/cancel-rule-form-screens';

export default guardScreen('setup.manage', NewCancelRuleScreen);
