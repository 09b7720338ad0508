import { createCourseDraft, getCard, movePoint } from '@fairpace/domain';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { courseRecords } from '../../../../dev/mock-server/handlers/courses/courses';
import {
  MOCK_SETUP,
  setupRecords,
  updateMockSetup,
} from '../../../../dev/mock-server/handlers/courses/courseSetup';
import { flagRecords } from '../../../../dev/mock-server/handlers/courses/flags';
import { createFakeBrowser } from '../../../../test/fakes/fakeBrowser';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../../test/support/userActions';

const CENTRE = { lat: 52, lng: 5 };

function storeDraft(values = {}) {
  const course = createCourseDraft({
    name: 'Curlew Nine',
    timeZone: 'UTC',
    holeCount: 9,
    centre: CENTRE,
    ...values,
  });
  updateMockSetup(MOCK_SETUP.id, { course, isPublished: false });
}

const renderSetup = (params) => renderStaffScreen('CourseSetup', { params });
const getSavedCourse = () => setupRecords.setups[0].course;

it('offers walking on a phone, and says that an import needs a computer', async () => {
  courseRecords.courses = [];

  await renderSetup();

  expect(await screen.findByLabelText('Start walking')).toBeOnTheScreen();
  expect(screen.getByText('Needs a computer')).toBeOnTheScreen();
});

it("saves the phone's position as the tee", async () => {
  storeDraft();
  const { location } = await renderSetup({ hole: '1' });

  await pressControl('Use my position');
  await waitFor(() => expect(location.isWatching()).toBe(true));
  await act(async () => location.emitPosition({ lat: 52.001, lng: 5.002 }));

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(getSavedCourse().holes[0].tee).toEqual({ lat: 52.001, lng: 5.002 });
});

it('asks for the green after the tee is placed', async () => {
  storeDraft();
  await renderSetup({ hole: '1' });

  await fireEventAsync.press(await screen.findByTestId('map'), CENTRE);

  expect(screen.getByText('Place the green centre of hole 1')).toBeOnTheScreen();
});

it('refuses one spot as both tee and green', async () => {
  storeDraft();
  await renderSetup({ hole: '1' });
  await fireEventAsync.press(await screen.findByTestId('map'), CENTRE);

  await fireEventAsync.press(screen.getByTestId('map'), CENTRE);

  expect(screen.getByText(/That is the tee of hole 1/)).toBeOnTheScreen();
  expect(screen.getByText('Place the green centre of hole 1')).toBeOnTheScreen();
});

it('warns that moving a green removes its flag', async () => {
  const { greenCentre, tee } = MOCK_SETUP.course.holes[0];
  flagRecords.flags = [{ holeNumber: 1, point: greenCentre }];
  storeDraft({ centre: tee, holes: [{ ...MOCK_SETUP.course.holes[0], greenPolygon: null }] });
  await renderSetup({ hole: '1' });

  await pressControl('Place green centre');
  await fireEventAsync.press(screen.getByTestId('map'), movePoint(greenCentre, 40, 90));

  expect(await screen.findByText('Saving removes a flag on hole 1')).toBeOnTheScreen();
});

it('offers the settings when location is denied', async () => {
  storeDraft();
  const { location } = await renderSetup({ hole: '1' });
  location.setAccess('denied');

  await pressControl('Use my position');
  fireEvent.press(await screen.findByText('Open settings'));

  expect(location.openSettings).toHaveBeenCalledWith('denied');
});

it('refuses coordinates that are swapped', async () => {
  storeDraft();
  await renderSetup({ hole: '1' });

  await fillFields({ Coordinates: '5.001, 52.001' });
  await pressControl('Use these coordinates');

  expect(screen.getByText(/Latitude and longitude look swapped/)).toBeOnTheScreen();
});

it('accepts the correction of a swapped course centre', async () => {
  storeDraft({ centre: { lat: 5, lng: 52 } });
  await renderSetup({ tab: 'map' });

  await fireEventAsync.press(await screen.findByText('Course centre'));
  await fillFields({ Coordinates: '52, 5' });
  await pressControl('Use these coordinates');

  expect(screen.getByText('52.00000, 5.00000')).toBeOnTheScreen();
});

it('returns to the previous hole when its green is undone', async () => {
  storeDraft();
  await renderSetup({ hole: '1' });
  await fireEventAsync.press(await screen.findByTestId('map'), CENTRE);
  await fireEventAsync.press(screen.getByTestId('map'), { lat: 52.003, lng: 5 });
  await screen.findByText('Place the tee of hole 2');

  await pressControl('Undo');

  expect(screen.getByText('Place the green centre of hole 1')).toBeOnTheScreen();
});

it('lists what a hole lacks when publishing', async () => {
  storeDraft({
    holes: MOCK_SETUP.course.holes.map((hole) =>
      hole.number === 6 ? { ...hole, tee: null } : hole,
    ),
  });
  await renderSetup({ tab: 'details' });

  await pressControl('Publish');

  expect(await screen.findByText('Hole 6')).toBeOnTheScreen();
  expect(screen.getByText('Missing: tee.')).toBeOnTheScreen();
});

it('names the drafts that share a nine when publishing', async () => {
  updateMockSetup(MOCK_SETUP.id, { isPublished: false });
  const [course] = courseRecords.courses;
  courseRecords.courses.push({ ...course, id: 'course-2', name: 'Back first', isPublished: false });
  await renderSetup({ tab: 'details' });

  await pressControl('Publish');

  expect(await screen.findByText('Still to publish: Back first')).toBeOnTheScreen();
});

it('does not save a published course with a repeated stroke index', async () => {
  await renderSetup({ tab: 'holes' });

  await fillFields({ 'Stroke index of hole 2': '1' });
  await pressControl('Save');

  expect(await screen.findByText('Stroke index 1 is also on hole 2.')).toBeOnTheScreen();
  expect(getSavedCourse().holes[1].strokeIndex).toBe(2);
});

it('opens the tab of an invalid field on save', async () => {
  await renderSetup({ tab: 'details' });
  await fillFields({ 'Tee interval': '99' });
  await fireEventAsync.press(screen.getByText('Tee sets'));

  await pressControl('Save');

  expect(await screen.findByText('Enter minutes from 5 to 30')).toBeOnTheScreen();
});

it('repeats nine holes as 10 to 18', async () => {
  storeDraft({ holes: MOCK_SETUP.course.holes });
  await renderSetup({ tab: 'holes' });

  await pressControl('Repeat 1–9 as 10–18');

  expect(await screen.findByText('Par 72 · Par time 4 h 12')).toBeOnTheScreen();
});

it('keeps the other tee set when the first is removed', async () => {
  await renderSetup({ tab: 'tees' });

  fireEvent.press(await screen.findByLabelText('Remove the Yellow tees'));
  await pressControl('Remove');
  await pressControl('Save');

  await screen.findByLabelText('Saved');
  expect(getSavedCourse().teeSets).toEqual([
    { id: 'red', name: 'Red', colour: 'red', courseRating: null, slope: null },
  ]);
});

it('saves no halfway break after it is switched off', async () => {
  storeDraft({ halfwayBreak: { afterHole: 4, maxMinutes: 10 } });
  await renderSetup({ tab: 'details' });

  await fireEventAsync(await screen.findByLabelText('Halfway break'), 'valueChange', false);
  await pressControl('Save');

  await screen.findByText('Draft saved');
  expect(getSavedCourse().halfwayBreak).toBeNull();
});

it('keeps the edits when a save fails', async () => {
  failRoute('put', '/courses/:courseId/setup', 500, 'internal_error');
  await renderSetup({ tab: 'details' });

  await fillFields({ Town: 'Westmere' });
  await pressControl('Save');

  expect(await screen.findByText(/Your edits are still here/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Westmere');
});

it("shows another admin's change when there are no unsaved edits", async () => {
  const { socket } = await renderSetup({ tab: 'details' });
  await screen.findByLabelText('Town');
  const { id } = updateMockSetup(MOCK_SETUP.id, {
    course: { ...MOCK_SETUP.course, town: 'Westmere' },
  });

  act(() => socket.emit('course:update', { courseId: id, change: 'setup' }));

  expect(await screen.findByDisplayValue('Westmere')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved')).toBeDisabled();
});

it('asks before leaving with unsaved edits in a browser', async () => {
  await renderStaffScreen('CourseSetup', {
    params: { tab: 'details' },
    services: { browser: createFakeBrowser() },
  });
  await fillFields({ Town: 'Westmere' });

  await pressControl('More course actions');
  await fireEventAsync.press(screen.getByText('Add another course'));
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Westmere');
});

it("saves a women's card with its own par and rating", async () => {
  await renderSetup({ tab: 'cards' });
  await pressControl('Women', 'radio');
  await pressControl('Add a women’s card');

  await fillFields({
    'Par of hole 1': '5',
    'Course rating, All 18 holes': '73.3',
    'Slope, All 18 holes': '132',
  });
  await pressControl('Save');

  await screen.findByLabelText('Saved');
  const card = getCard(getSavedCourse(), 'yellow', 'women');
  expect([card.holes[0].par, card.courseRating, card.slope]).toEqual([5, 73.3, 132]);
});

it('spreads a row that is pasted into a cell, without its total', async () => {
  await renderSetup({ tab: 'cards' });

  await fillFields({ 'Par of hole 1': '3 3 3 3 3 3 3 3 3 27 5' });

  expect(screen.getByLabelText('Par of hole 10')).toHaveDisplayValue('5');
});

it('creates a course from two nines that the club has', async () => {
  await renderSetup({ tab: 'new' });
  await pressControl('Combine two nines');
  for (const [field, option] of [
    [/^First nine/, /holes 10–18/],
    [/^Second nine/, /holes 1–9/],
  ]) {
    await pressControl(field);
    await fireEventAsync.press(screen.getAllByText(option).at(-1));
  }

  await fillFields({
    'Name of the first nine': 'Lake',
    'Name of the second nine': 'Wood',
    'Course name': 'Lake/Wood',
  });
  await pressControl('Create course');

  await waitFor(() =>
    expect(setupRecords.setups.at(-1).course.nines).toEqual([
      { id: 'nine-2', name: 'Lake' },
      { id: 'nine-1', name: 'Wood' },
    ]),
  );
});
