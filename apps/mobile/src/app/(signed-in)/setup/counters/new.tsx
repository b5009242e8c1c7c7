import { guardScreen } from '../../../../features/navigation/guard-screen';
import { CounterFormScreen } from '../../../../features/setup/counters/counter-form-screen';

export default guardScreen('setup.manage', CounterFormScreen);
