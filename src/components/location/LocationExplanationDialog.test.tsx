import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderThemed } from '../../../test/renderThemed';
import LocationExplanationDialog from './LocationExplanationDialog';

it.each([
  ['ios', ['Continue']],
  ['android', ['Not now', 'Continue']],
])('on %s has the buttons %j', async (platform, expectedLabels) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);

  await renderThemed(<LocationExplanationDialog onAnswer={jest.fn()} />);
  replacement.restore();

  const labels = screen.getAllByText(/^(Not now|Continue)$/).map(({ props }) => props.children);
  expect(labels).toEqual(expectedLabels);
});
