export { default as MessageComposer, type MessageDraft } from './MessageComposer';
export { default as MessageThread } from './MessageThread';
export { default as ThreadScrollView } from './ThreadScrollView';
