import { handicapField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/common';

import {
  CodeField,
  FormDialog,
  NumberField,
  PasswordField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from '..';
import { renderThemed } from '../../../../test/renderThemed';
import { pressControl } from '../../../../test/support/userActions';
import { TimeField } from '../dates';

const OPTIONS = [
  { value: 9, label: '9 holes' },
  { value: 18, label: '18 holes' },
];
const onSubmit = jest.fn();
const onDismiss = jest.fn();

function TestForm({ Field, schema = z.unknown(), ...fieldProps }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: '' },
  });
  return (
    <FormDialog
      title="Edit"
      control={control}
      onDismiss={onDismiss}
      action={{ label: 'Save', onPress: handleSubmit(({ value }) => onSubmit(value)) }}
    >
      <Field control={control} name="value" label="Value" {...fieldProps} />
      <Button label="Reset" onPress={() => reset({ value: 7 })} />
    </FormDialog>
  );
}

async function typeValue(text) {
  await userEvent.type(screen.getByLabelText('Value'), text, { skipBlur: true });
}

it.each([
  ['a number with a decimal comma', NumberField, '12,4', 12.4],
  ['a code in lower case with a hyphen', CodeField, 'k7m-2qd', 'K7M2QD'],
  ['a time without a colon', TimeField, '830', '08:30'],
])('normalises %s', async (_description, Field, text, expected) => {
  await renderThemed(<TestForm Field={Field} />);

  await typeValue(text);
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(expected);
});

it('keeps invalid text beside its error', async () => {
  await renderThemed(<TestForm Field={NumberField} schema={handicapField} />);

  await userEvent.type(screen.getByLabelText('Value'), '1,2,');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a handicap from 0 to 54');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('1,2,');
});

it('replaces typed text when the form is reset', async () => {
  await renderThemed(<TestForm Field={NumberField} />);

  await typeValue('12,');
  await pressControl('Reset');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('7');
});

it('reveals a password on request', async () => {
  await renderThemed(<TestForm Field={PasswordField} />);

  await pressControl('Show password');

  expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
});

it('submits the selected option', async () => {
  await renderThemed(<TestForm Field={SelectField} options={OPTIONS} />);

  await pressControl('Value');
  await pressControl('18 holes', 'menuitem');
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(18);
});

it('checks the pressed segment', async () => {
  await renderThemed(<TestForm Field={SegmentedField} options={OPTIONS} />);

  await userEvent.press(screen.getByRole('radio', { name: '9 holes' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('9 holes');
});

it('toggles a switch when its label is pressed', async () => {
  await renderThemed(<TestForm Field={SwitchField} />);

  await userEvent.press(screen.getByText('Value'));
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(true);
});

describe('FormDialog', () => {
  it('closes an unedited form at once', async () => {
    await renderThemed(<TestForm Field={TextField} />);

    await pressControl('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Keep editing', 0],
    ['Discard', 1],
  ])('after an edit and "%s", closes %d times', async (label, expectedCount) => {
    await renderThemed(<TestForm Field={TextField} />);

    await typeValue('Kim');
    await pressControl('Cancel');
    await pressControl(label);

    expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
  });
});
