import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { RescheduleSeatsScreen } from '../../../../../features/reschedule/reschedule-seats-screen';

export default guardScreen('tickets.reschedule', RescheduleSeatsScreen);
