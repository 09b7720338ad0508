import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** `fillFields({ 'E-mail': 'alex@example.com' })` types each text into the field with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
