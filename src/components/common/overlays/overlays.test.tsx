import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '../../../../test/renderThemed';
import { pressControl } from '../../../../test/support/userActions';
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

it.each([
  ['Leave', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %p', async (label, expected) => {
  const onResult = jest.fn();
  await renderThemed(<ConfirmButton onResult={onResult} />);

  await pressControl('Open');
  await pressControl(label);

  expect(onResult).toHaveBeenCalledWith(expected);
});

it('closes a toast when its action runs', async () => {
  const onUndo = jest.fn();
  await renderThemed(<ToastButton onUndo={onUndo} />);

  await pressControl('Save');
  await pressControl('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

it.each(['Save', 'Cancel'])('ignores %s while the action of a dialog is busy', async (label) => {
  const onPress = jest.fn();
  await renderThemed(
    <Dialog title="Guest" action={{ label: 'Save', isBusy: true, onPress }} onDismiss={onPress} />,
  );

  await pressControl(label);

  expect(onPress).not.toHaveBeenCalled();
});

it('closes a menu when an item runs', async () => {
  const onPress = jest.fn();
  await renderThemed(<Menu label="More" items={[{ label: 'Remove', onPress }]} />);

  await pressControl('More');
  await pressControl('Remove', 'menuitem');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

it('keeps the action of a pressed menu row when an item is inserted above it', async () => {
  const home = { label: 'Home', onPress: jest.fn() };
  const unsentChanges = { label: 'Unsent changes', onPress: jest.fn() };
  await renderThemed(<Menu label="More" items={[home]} />);
  await pressControl('More');
  const pressedRow = screen.getByRole('menuitem', { name: 'Home' });

  await screen.rerenderAsync(<Menu label="More" items={[unsentChanges, home]} />);
  fireEvent.press(pressedRow);

  expect(home.onPress).toHaveBeenCalledTimes(1);
});
