import { guardScreen } from '../../../../../features/navigation/guard-screen';
import { RescheduleConfirmScreen } from '../../../../../features/reschedule/reschedule-confirm-screen';

export default guardScreen('tickets.reschedule', RescheduleConfirmScreen);
