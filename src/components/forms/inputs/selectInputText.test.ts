import { selectInputText } from './selectInputText';

function createFocusedInput() {
  const input = { select: jest.fn(), addEventListener: jest.fn(), ownerDocument: {} };
  input.ownerDocument.activeElement = input;
  return input;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('selects the text at once and after the click', () => {
  const input = createFocusedInput();

  selectInputText(input);
  jest.runOnlyPendingTimers();

  expect(input.select).toHaveBeenCalledTimes(2);
});

it('does not select a key that was typed before the timeout', () => {
  const input = createFocusedInput();
  selectInputText(input);
  const [[, dispatchInputEvent]] = input.addEventListener.mock.calls;

  dispatchInputEvent();
  jest.runOnlyPendingTimers();

  expect(input.select).toHaveBeenCalledTimes(1);
});
