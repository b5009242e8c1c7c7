import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';

async function pressTwice(onPress) {
  await render(<Button label="Sell" onPress={onPress} />);
  await fireEvent.press(screen.getByRole('button'));
  await fireEvent.press(screen.getByRole('button'));
}

test('a press is ignored while the previous action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press is accepted once the previous action has settled', async () => {
  const onPress = jest.fn(async () => undefined);

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(2);
});
