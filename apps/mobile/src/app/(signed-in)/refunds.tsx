import { guardScreen } from '../../features/navigation/guard-screen';
import { DueRefundsScreen } from '../../features/refunds/due-refunds-screen';

export default guardScreen(['tickets.cancel', 'refunds.approve'], DueRefundsScreen);
