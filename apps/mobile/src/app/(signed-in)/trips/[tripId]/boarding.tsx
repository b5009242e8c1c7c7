import { BoardingListScreen } from '../../../../features/boarding/manifest-screens';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('boarding.manage', BoardingListScreen);
