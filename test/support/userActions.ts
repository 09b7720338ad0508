import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Presses the control that shows each of `texts`, in order, whatever its role. */
export async function pressTexts(...texts) {
  for (const text of texts) await fireEventAsync.press(await screen.findByText(text));
}

/** `fillFields({ 'E-mail': 'alex@example.com' })` types each text into the field with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function addGuest(name) {
  await pressControl('Add a guest');
  await fillFields({ Name: name });
  await pressControl('Add');
}
