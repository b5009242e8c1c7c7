import { DEPARTURE_LIST_PERMISSIONS } from '@bus/contract';
import { DeparturesScreen } from '../../features/departures/departures-screen';
import { guardScreen } from '../../features/navigation/guard-screen';

export default guardScreen(DEPARTURE_LIST_PERMISSIONS, DeparturesScreen);
