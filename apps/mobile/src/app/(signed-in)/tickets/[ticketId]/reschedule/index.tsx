import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { RescheduleTripsScreen } from '../../../../../features/reschedule/reschedule-trips-screen';

export default guardScreen('tickets.reschedule', RescheduleTripsScreen);
