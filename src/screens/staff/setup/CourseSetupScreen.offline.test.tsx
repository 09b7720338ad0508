import { createCourseDraft } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { readStoredValue } from '@/services/storage/storage';

import {
  MOCK_SETUP,
  setupRecords,
  updateMockSetup,
} from '../../../../dev/mock-server/handlers/courses/courseSetup';
import { setOffline } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

const TEE = { lat: 52.001, lng: 5.002 };
const STORAGE_KEY = `user:user-1:course-setup:${MOCK_SETUP.id}`;

const renderSetup = (params) => renderStaffScreen('CourseSetup', { params });
const getSavedCourse = () => setupRecords.setups[0].course;
const readStoredRevision = async () => (await readStoredValue(STORAGE_KEY)).setup.revision;

/** Closes the app once its query cache is on disk, and opens Course setup after a cold start. */
async function restartSetup(params) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('user:user-1:queries')).toContain('listClubCourses'),
  );
  await screen.unmountAsync();
  await renderSetup(params);
}

async function markTeeOffline() {
  const course = createCourseDraft({
    name: 'Curlew Nine',
    timeZone: 'UTC',
    holeCount: 9,
    centre: { lat: 52, lng: 5 },
  });
  updateMockSetup(MOCK_SETUP.id, { course, isPublished: false });
  const { location } = await renderSetup({ hole: '1' });
  await screen.findByText('Place the tee of hole 1');
  await act(async () => setOffline());

  await pressControl('Use my position');
  await waitFor(() => expect(location.isWatching()).toBe(true));
  await act(async () => location.emitPosition(TEE));
  await screen.findByText(/Edits saved on this phone/);
}

async function editTown() {
  await renderSetup({ tab: 'details' });
  await fillFields({ Town: 'Westmere' });
}

describe('a position marked offline', () => {
  it('is saved when the connection returns', async () => {
    await markTeeOffline();

    await act(async () => setOffline(false));

    await screen.findByText('Draft saved');
    expect(getSavedCourse().holes[0].tee).toEqual(TEE);
  });

  it('is shown after a cold start without a connection', async () => {
    await markTeeOffline();

    await restartSetup();
    await pressControl('Continue with hole 1');

    expect(screen.getByText('52.00100, 5.00200')).toBeOnTheScreen();
  });

  it('is saved after a cold start with a connection', async () => {
    await markTeeOffline();
    await screen.unmountAsync();
    setOffline(false);

    await renderSetup();

    await screen.findByText('Draft saved');
    expect(getSavedCourse().holes[0].tee).toEqual(TEE);
  });
});

describe('an edit to a published course', () => {
  it('is restored without being saved', async () => {
    await editTown();

    await restartSetup({ tab: 'details' });

    await screen.findByText('Your earlier edits are back');
    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Westmere');
    expect(getSavedCourse()).toEqual(MOCK_SETUP.course);
  });

  it('is combined with a change that another admin saved in the meantime', async () => {
    await editTown();
    updateMockSetup(MOCK_SETUP.id, { course: { ...MOCK_SETUP.course, teeIntervalMin: 8 } });
    await restartSetup({ tab: 'details' });

    await pressControl('Combine changes');
    await pressControl('Save');

    await screen.findByLabelText('Saved');
    expect(getSavedCourse()).toMatchObject({ town: 'Westmere', teeIntervalMin: 8 });
  });

  it('is not in conflict with its own save whose response was lost', async () => {
    await editTown();
    updateMockSetup(MOCK_SETUP.id, { course: { ...MOCK_SETUP.course, town: 'Westmere' } });
    await fillFields({ 'Tee interval': '8' });
    await restartSetup({ tab: 'details' });
    await waitFor(async () => expect(await readStoredRevision()).toBe(MOCK_SETUP.revision + 1));

    await pressControl('Save');

    await screen.findByLabelText('Saved');
    expect(getSavedCourse()).toMatchObject({ town: 'Westmere', teeIntervalMin: 8 });
  });

  it('is removed from storage when it is discarded', async () => {
    await editTown();

    await pressControl('More course actions');
    await pressTexts('Discard my edits', 'Discard');

    await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull());
  });

  it('is reported as unsaved when the admin leaves', async () => {
    await editTown();

    await pressControl('More course actions');
    await pressTexts('Add another course');

    expect(await screen.findByText(/^Your edits are only on this phone/)).toBeOnTheScreen();
  });

  it('asks before the admin leaves when the storage is full', async () => {
    await renderSetup({ tab: 'details' });
    await screen.findByLabelText('Town');
    const setItem = jest.mocked(AsyncStorage.setItem).getMockImplementation();
    const failCourseWrite = (key, value) =>
      key === STORAGE_KEY ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);

    await jest.mocked(AsyncStorage.setItem).withImplementation(failCourseWrite, async () => {
      await fillFields({ Town: 'Westmere' });
      await pressControl('More course actions');
      await pressTexts('Add another course');
    });

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
