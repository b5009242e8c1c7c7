import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { Overlay } from './overlay';

const STACKABLE_HOST_TYPES = { android: 'Modal', ios: 'RNSFullWindowOverlay' };

test('an overlay uses the native view that the platform can show beside another', async () => {
  await render(
    <Overlay onRequestClose={() => undefined}>
      <View />
    </Overlay>,
  );

  expect(screen.root.type).toBe(STACKABLE_HOST_TYPES[Platform.OS]);
});
