import { EditDepositScreen } from '../../../../features/deposits/deposit-form-screen';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('deposits.record', EditDepositScreen);
