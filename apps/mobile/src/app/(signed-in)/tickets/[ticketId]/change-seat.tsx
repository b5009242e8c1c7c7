import { guardScreen } from '../../../../features/navigation/guard-screen';
import { ChangeSeatScreen } from '../../../../features/tickets/change-seat-screen';

export default guardScreen('tickets.sell', ChangeSeatScreen);
