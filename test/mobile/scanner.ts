import { fireEvent, screen } from '@testing-library/react-native';
import { fillField } from './actions';

/** Shows `code` to the open scanner. The scanner ignores a code that it saw in the last two seconds. */
export async function scanCode(code) {
  await fillField('Code to scan', code);
  await fireEvent(screen.getByLabelText('Code to scan'), 'submitEditing');
}
