import { guardScreen } from '../../../../features/navigation/guard-screen';
import { QrPaymentScreen } from '../../../../features/qr-payment/qr-payment-screen';

export default guardScreen('tickets.sell', QrPaymentScreen);
