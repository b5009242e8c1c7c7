import { guardScreen } from '../../../../features/navigation/guard-screen';
import { CountersScreen } from '../../../../features/setup/counters/counters-screen';

export default guardScreen('setup.manage', CountersScreen);
