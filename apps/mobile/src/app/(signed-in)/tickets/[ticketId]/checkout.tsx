import { CheckoutScreen } from '../../../../features/checkout/checkout-screen';
import { guardScreen } from '../../../../features/navigation/guard-screen';

export default guardScreen('tickets.sell', CheckoutScreen);
