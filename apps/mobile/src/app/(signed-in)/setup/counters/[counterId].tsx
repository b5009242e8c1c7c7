import { guardScreen } from '../../../../features/navigation/guard-screen';
import { EditCounterScreen } from '../../../../features/setup/counters/counter-form-screen';

export default guardScreen('setup.manage', EditCounterScreen);
