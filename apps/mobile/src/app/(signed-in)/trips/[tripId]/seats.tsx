import { guardScreen } from '../../../../features/navigation/guard-screen';
import { SeatMapScreen } from '../../../../features/seat-map/seat-map-screen';

export default guardScreen('tickets.sell', SeatMapScreen);
