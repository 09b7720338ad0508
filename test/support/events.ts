import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeBrowser } from '../fakes/fakeBrowser';
import { renderStaffScreen } from './renderApp';

/** Renders the page of the mock server's first event, by default as in a computer's browser. */
export function renderEvent(params = {}, browser = createFakeBrowser()) {
  return renderStaffScreen('EventDetail', {
    params: { eventId: 'event-1', ...params },
    roles: ['organiser'],
    services: { browser },
  });
}

/** Waits for the control with this accessibility label, and presses it. */
export async function pressLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
