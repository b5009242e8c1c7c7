import { BalancesScreen } from '../../../features/balances/balances-screen';
import { guardScreen } from '../../../features/navigation/guard-screen';

export default guardScreen('reports.viewAll', BalancesScreen);
