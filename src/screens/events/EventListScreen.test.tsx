import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';

import { createMockEvent, eventRecords } from '../../../dev/mock-server/handlers/events/events';
import { failRoute } from '../../../test/support/mockApi';
import { renderStaffScreen } from '../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../test/support/userActions';

async function createEvent(name) {
  await renderStaffScreen('EventList');
  await pressControl('New event');
  await fillFields({ 'Event name': name });
  await pressControl('Create event');
}

describe('EventListScreen', () => {
  it("lists the club's events with live ones first and closed ones last", async () => {
    eventRecords.events = [
      createMockEvent({ id: 'closed', name: 'Spring Cup', status: 'closed' }),
      createMockEvent({ id: 'draft', name: 'Autumn Cup', status: 'draft' }),
      createMockEvent({ id: 'other', name: 'Away Cup', clubId: 'other-club' }),
      createMockEvent(),
    ];

    await renderStaffScreen('EventList');

    const names = (await screen.findAllByText(/ Cup$/)).map(({ props }) => props.children);
    expect(names).toEqual(['Midsummer Cup', 'Autumn Cup', 'Spring Cup']);
  });

  it('loads the events after the first 30 on request', async () => {
    eventRecords.events = range(31).map((index) => createMockEvent({ id: `event-${index}` }));
    await renderStaffScreen('EventList');

    await pressControl('Show more');

    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(31));
  });

  it('opens a new event, which has an allowance of 95%', async () => {
    await createEvent('Autumn Cup');

    await screen.findByText('Enter the field');
    expect(eventRecords.events.at(-1)).toMatchObject({
      name: 'Autumn Cup',
      handicapAllowancePercent: 95,
    });
  });

  it('keeps the form when saving fails', async () => {
    failRoute('post', '/events', 500, 'internal_error');

    await createEvent('Autumn Cup');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Autumn Cup');
  });
});
