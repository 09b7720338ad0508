import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../../../../test/renderThemed';
import { Button, Dialog, Menu, useConfirm, useToast } from '..';

function ConfirmButton({ onResult }) {
  const confirm = useConfirm();
  const options = { title: 'Leave?', message: 'Your scores stay.', confirmLabel: 'Leave' };
  return <Button label="Open" onPress={() => confirm(options).then(onResult)} />;
}

function ToastButton({ onUndo }) {
  const showToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() => showToast('Saved', { action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it.each([
  ['Leave', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %p', async (label, expected) => {
  const onResult = jest.fn();
  await renderThemed(<ConfirmButton onResult={onResult} />);

  await pressButton('Open');
  await pressButton(label);

  expect(onResult).toHaveBeenCalledWith(expected);
});

it('closes a toast when its action runs', async () => {
  const onUndo = jest.fn();
  await renderThemed(<ToastButton onUndo={onUndo} />);

  await pressButton('Save');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

it.each(['Save', 'Cancel'])('ignores %s while the action of a dialog is busy', async (label) => {
  const onPress = jest.fn();
  await renderThemed(
    <Dialog title="Guest" action={{ label: 'Save', isBusy: true, onPress }} onDismiss={onPress} />,
  );

  await pressButton(label);

  expect(onPress).not.toHaveBeenCalled();
});

it('closes a menu when an item runs', async () => {
  const onPress = jest.fn();
  await renderThemed(<Menu label="More" items={[{ label: 'Remove', onPress }]} />);

  await pressButton('More');
  await userEvent.press(await screen.findByRole('menuitem', { name: 'Remove' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});
