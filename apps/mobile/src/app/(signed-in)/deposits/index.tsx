import { DEPOSIT_VIEW_PERMISSIONS } from '@bus/contract';
import { DepositsScreen } from '../../../features/deposits/deposits-screen';
import { guardScreen } from '../../../features/navigation/guard-screen';

export default guardScreen(DEPOSIT_VIEW_PERMISSIONS, DepositsScreen);
