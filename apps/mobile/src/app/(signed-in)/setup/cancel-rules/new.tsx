import { guardScreen } from '../../../../features/navigation/guard-screen';
import { NewCancelRuleScreen } from '../../../../features/setup/cancel-rules/cancel-rule-form-screen';

export default guardScreen('setup.manage', NewCancelRuleScreen);
