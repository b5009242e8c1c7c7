import { guardScreen } from '../../../../features/navigation/guard-screen';
import { StopsScreen } from '../../../../features/setup/stops/stops-screen';

export default guardScreen('setup.manage', StopsScreen);
