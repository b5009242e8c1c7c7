import { AccountScreen } from '../../../features/balances/account-screen';
import { guardScreen } from '../../../features/navigation/guard-screen';

export default guardScreen('reports.viewAll', AccountScreen);
