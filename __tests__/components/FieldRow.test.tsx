import { screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldFrame';

import { renderWithProviders } from '../support/render';

/** The native view that lays out the field with `testID`. */
function getContainer(testID: string) {
  let container = screen.getByTestId(testID).parent;
  while (container && typeof container.type !== 'string') container = container.parent;
  return container;
}

it.each([
  [1, true],
  [1.3, false],
])('at 320 points and font scale %d, two fields share a row: %s', async (fontScale, expected) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

  await renderWithProviders(
    <FieldRow>
      <View testID="first" />
      <View testID="second" />
    </FieldRow>,
  );

  expect(getContainer('first') === getContainer('second')).toBe(expected);
});
