import { Linking } from 'react-native';

import { phoneLinks } from './phoneLinks';

it('delivers the launch URL, then each later URL', async () => {
  Linking.getInitialURL.mockResolvedValue('fairpace://first');
  const listener = jest.fn();

  phoneLinks.subscribe(listener);
  await Linking.getInitialURL();
  Linking.addEventListener.mock.lastCall[1]({ url: 'fairpace://second' });

  expect(listener.mock.calls).toEqual([['fairpace://first'], ['fairpace://second']]);
});
