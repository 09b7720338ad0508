import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderThemed } from '../../../test/renderThemed';
import MessageComposer from './MessageComposer';

const TEMPLATE = { body: 'Thank you', template: 'thank_you' };

async function renderComposer(text, onSend = jest.fn()) {
  await renderThemed(<MessageComposer label="Message" templates={[TEMPLATE]} onSend={onSend} />);
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
  return onSend;
}

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

it('sends the trimmed text and clears the input', async () => {
  const onSend = await renderComposer(' On our way ');

  await pressButton('Send');

  expect(onSend).toHaveBeenCalledWith({ body: 'On our way' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('sends a template without touching the typed text', async () => {
  const onSend = await renderComposer('On our');

  await pressButton('Thank you');

  expect(onSend).toHaveBeenCalledWith(TEMPLATE);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On our');
});

it('keeps the text when sending fails', async () => {
  await renderComposer('On our way', jest.fn().mockRejectedValue(new Error('Request failed')));

  await pressButton('Send');

  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On our way');
});

it('refuses more than 280 characters', async () => {
  await renderComposer('a'.repeat(281));

  expect(screen.getByText('Use at most 280 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
