import { MS_PER_MINUTE } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { addMockMessage, messageRecords } from '../../../../dev/mock-server/handlers/duty/messages';
import { mockServer } from '../../../../dev/mock-server/server';
import { setOffline } from '../../../../test/support/mockApi';
import {
  advanceClock,
  createPosition,
  HOLES,
  listUploadedFixes,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';
import { restartProcess } from '../../../../test/support/testServices';

const SUSPENSION = { id: 'suspension-1', reason: 'Lightning', startedAt: TEE_TIME, endedAt: null };

describe('after a headless start', () => {
  let services;

  beforeEach(async () => {
    const phone = await startPhone();
    focusManager.setFocused(false);
    services = restartProcess(phone);
    services.location.startTracking.mockClear();
  });

  function runTask() {
    advanceClock(MS_PER_MINUTE);
    return services.flightRuntime.handlePositions([createPosition(HOLES[0].tee)]);
  }

  it('uploads and alerts before the task resolves, with no component mounted', async () => {
    addMockMessage();

    await runTask();

    expect(listUploadedFixes()).toEqual([
      { lat: 52, lng: 5, accuracyMeters: 5, at: TEE_TIME + MS_PER_MINUTE },
    ]);
    expect(services.notifications.showAlert).toHaveBeenCalledWith({
      id: 'message-1',
      channel: 'messages',
      title: 'Message from the marshal',
      body: 'Please close the gap',
      canAcknowledge: true,
    });
    expect(services.feedback.announceMessage).not.toHaveBeenCalled();
  });

  it('does not repeat an alert after a restart', async () => {
    addMockMessage();
    await runTask();
    services = restartProcess(services);

    await runTask();

    expect(services.notifications.showAlert).not.toHaveBeenCalled();
  });

  it('alerts once for a suspension and its message', async () => {
    flightRecords.flight.suspensions = [SUSPENSION];
    addMockMessage({ template: 'play_suspended', broadcastId: SUSPENSION.id });

    await runTask();
    await runTask();

    expect(services.notifications.showAlert.mock.calls).toMatchObject([
      [{ channel: 'safety', title: 'Play is suspended', body: 'Lightning' }],
    ]);
  });

  it('repeats a suspension every 2 minutes until it is acknowledged', async () => {
    flightRecords.flight.suspensions = [SUSPENSION];
    for (let minute = 0; minute < 5; minute += 1) await runTask();
    await services.flightRuntime.handleAcknowledgement(SUSPENSION.id);

    for (let minute = 0; minute < 5; minute += 1) await runTask();

    expect(services.notifications.showAlert).toHaveBeenCalledTimes(3);
  });

  it('shows an alert again that the system failed to show', async () => {
    addMockMessage();
    services.notifications.showAlert.mockRejectedValue(new Error('display failed'));
    await runTask();
    services = restartProcess(services);

    await runTask();

    expect(services.notifications.showAlert).toHaveBeenCalledTimes(1);
  });

  it('holds an alert until notifications are turned on', async () => {
    addMockMessage();
    services.notifications.isEnabled.mockResolvedValue(false);
    await runTask();
    const disabledCallCount = services.notifications.showAlert.mock.calls.length;
    services.notifications.isEnabled.mockResolvedValue(true);

    await runTask();

    expect(disabledCallCount).toBe(0);
    expect(services.notifications.showAlert).toHaveBeenCalledTimes(1);
  });

  it('resolves with the fix on disk while the upload has no response', async () => {
    let releaseResponse;
    const response = new Promise((resolve) => (releaseResponse = resolve));
    mockServer.use(http.post('*/fixes', () => response));

    await runTask();

    const client = await services.flightRuntime.loadClient();
    expect(client.store.getState()).toMatchObject({
      queuedOperations: [{ type: 'fix' }],
      isRetrying: false,
    });
    releaseResponse();
    await client.sender.waitUntilIdle();
  });

  it('postpones the "Tracking has stopped" alert to 5 minutes after each run', async () => {
    await runTask();
    await runTask();

    expect(services.notifications.scheduleAlert.mock.calls).toMatchObject([
      [{ title: 'Tracking has stopped' }, TEE_TIME + 6 * MS_PER_MINUTE],
      [{ title: 'Tracking has stopped' }, TEE_TIME + 7 * MS_PER_MINUTE],
    ]);
  });

  it('cancels the "Tracking has stopped" alert when the round finishes', async () => {
    await runTask();
    applyMockInputs([{ type: 'finish', at: Date.now() }]);

    await runTask();

    expect(services.notifications.cancelAlert).toHaveBeenLastCalledWith('tracking-stopped');
  });

  it("sends a message's Acknowledge action", async () => {
    addMockMessage();
    await runTask();
    services = restartProcess(services);

    await services.flightRuntime.handleAcknowledgement('message-1');

    expect(messageRecords.messages[0].ackAt).toBe(TEE_TIME + MS_PER_MINUTE);
    expect(services.notifications.cancelAlert).toHaveBeenCalledWith('message-1');
  });

  it("sends a suspension's Acknowledge action", async () => {
    flightRecords.flight.suspensions = [SUSPENSION];
    await runTask();

    await services.flightRuntime.handleAcknowledgement('suspension-1');

    expect(messageRecords.acknowledgedSuspensionIds).toEqual(['suspension-1']);
  });

  it('starts the foreground service only on the next foregrounding', async () => {
    await runTask();
    const backgroundStartCount = services.location.startTracking.mock.calls.length;

    focusManager.setFocused(true);

    await waitFor(() => expect(services.location.startTracking).toHaveBeenCalledTimes(1));
    expect(backgroundStartCount).toBe(0);
  });

  it('keeps tracking when the keychain is unreadable', async () => {
    jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValue(new Error('locked'));

    await runTask();

    expect(services.location.isTracking()).toBe(true);
  });

  it('stops tracking when no session is stored', async () => {
    await services.tokenStorage.removeToken('session-token');

    await runTask();

    expect(services.location.isTracking()).toBe(false);
    expect(listUploadedFixes()).toEqual([]);
  });
});

describe('in the foreground', () => {
  let phone;
  let message;

  beforeEach(async () => {
    phone = await startPhone();
    message = addMockMessage();
    phone.socket.emit('message:new', { message, version: 1 });
    await phone.client.synchronizeFlight();
  });

  it('gives one alert and one haptic for a message that arrives by socket and by request', () => {
    expect(phone.notifications.showAlert).toHaveBeenCalledTimes(1);
    expect(phone.feedback.announceMessage).toHaveBeenCalledTimes(1);
  });

  it('cancels the alert when a partner acknowledges, even if the events are reordered', async () => {
    phone.socket.emit('message:ack', { message: { ...message, ackAt: TEE_TIME }, version: 2 });
    phone.socket.emit('message:new', { message, version: 1 });

    await waitFor(() => expect(phone.notifications.cancelAlert).toHaveBeenCalledWith('message-1'));
    expect(phone.getState().cachedFlight.messages[0].ackAt).toBe(TEE_TIME);
  });

  it('alerts for a suspension from its socket event, without a request', async () => {
    setOffline();

    phone.socket.emit('course:update', {
      courseId: 'course-1',
      change: 'suspension',
      suspension: SUSPENSION,
    });

    await waitFor(() =>
      expect(phone.notifications.showAlert.mock.lastCall[0].id).toBe(SUSPENSION.id),
    );
  });

  it('keeps a suspension that a response in transit does not have yet', async () => {
    phone.socket.emit('course:update', {
      courseId: 'course-1',
      change: 'suspension',
      suspension: SUSPENSION,
    });

    await phone.client.fetcher.refreshResource('flight');

    expect(phone.getState().activeFlight.suspension).toMatchObject(SUSPENSION);
  });

  it('cancels the alert on sign-out', async () => {
    await phone.session.endSession();

    await waitFor(() => expect(phone.notifications.cancelAlert).toHaveBeenCalledWith('message-1'));
  });

  it('ignores the message of another flight, which a playing marshal receives', () => {
    phone.socket.emit('message:new', {
      message: { ...message, id: 'other', flightId: 'flight-2' },
      version: 2,
    });

    expect(phone.getState().cachedFlight.messages).toHaveLength(1);
  });
});
