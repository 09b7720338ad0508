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
