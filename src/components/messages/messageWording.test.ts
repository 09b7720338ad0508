import { formatMessageCaption } from './messageWording';

const ACK_AT = Date.parse('2027-06-12T07:37:00Z');
const MESSAGE = {
  senderRole: 'marshal',
  broadcastId: null,
  template: null,
  skipHoleNumber: null,
  skipAnswer: null,
  sentAt: Date.parse('2027-06-12T07:36:00Z'),
  ackAt: null,
};

it.each([
  ['staff', '9:36 · Not acknowledged yet', {}],
  ['staff', '9:36 · Acknowledged 9:37', { ackAt: ACK_AT }],
  ['staff', '9:36 · Not answered yet', { ackAt: ACK_AT, skipHoleNumber: 9 }],
  ['staff', '9:36 · Declined', { ackAt: ACK_AT, skipHoleNumber: 9, skipAnswer: 'declined' }],
  ['staff', '9:36', { senderRole: 'golfer', ackAt: ACK_AT }],
  ['golfer', '9:36 · Acknowledged', { ackAt: ACK_AT }],
  ['golfer', '9:36 · To all flights', { broadcastId: 'broadcast-1' }],
  ['golfer', '9:36 · Seen', { senderRole: 'golfer', ackAt: ACK_AT }],
  ['golfer', '9:36 · Saved on this phone', { senderRole: 'golfer', isPending: true }],
])('gives viewer %s the caption "%s"', (viewer, expected, overrides) => {
  expect(formatMessageCaption({ ...MESSAGE, ...overrides }, viewer, 120)).toBe(expected);
});
