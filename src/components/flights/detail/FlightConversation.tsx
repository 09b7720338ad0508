import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, EmptyView } from '@/components/common';
import {
  MessageComposer,
  type MessageDraft,
  MessageThread,
  ThreadScrollView,
} from '@/components/messages';
import {
  isUnreadReply,
  useFlightMessages,
  useReadReceipts,
  useSendMessage,
  useUnsentText,
} from '@/hooks/messages/useFlightMessages';
import { spacing } from '@/theme';

import SectionMessage from './SectionMessage';
import SectionQueryView from './SectionQueryView';

interface FlightConversationProps {
  flightId: string;
  utcOffsetMinutes: number;
  /** False hides the composer. */
  canSend?: boolean;
  /** Scrolls with the thread, above it. */
  header?: ReactNode;
  /** Replaces the thread. Replies stay unread while it is shown. */
  content?: ReactNode;
  /** Pinned above the composer. */
  footer?: ReactNode;
  onSend?: () => void;
}

const TEMPLATES: MessageDraft[] = [
  { template: 'close_gap', body: 'Please close the gap' },
  { template: 'thank_you', body: 'Thank you' },
  { template: 'let_through', body: 'Let the next flight through' },
  { template: 'ready_golf', body: 'Please play ready golf' },
  { template: 'delay_ahead', body: 'We are dealing with the delay ahead' },
];

/** Staff's thread with one flight. Fills a flush card; render it with `key={flightId}`. */
export default function FlightConversation({
  flightId,
  utcOffsetMinutes,
  canSend = true,
  header,
  content,
  footer,
  onSend,
}: FlightConversationProps): ReactElement {
  const query = useFlightMessages(flightId);
  const sendMessage = useSendMessage(flightId);
  const [unsentText, storeUnsentText] = useUnsentText(flightId);
  useReadReceipts(flightId, query, { isEnabled: !content });

  // A header stays in view until there is a message that staff have not seen.
  const [seenMessageCount, setSeenMessageCount] = useState<number>();
  if (query.data && seenMessageCount === undefined)
    setSeenMessageCount(query.data.filter((message) => !isUnreadReply(message)).length);
  const followsThread = !content && (!header || query.data?.length !== seenMessageCount);

  const emptyMessage = canSend
    ? "A message alerts the golfers' phones, even in a pocket."
    : 'Nothing was sent to or from this flight.';
  const empty = header ? (
    <SectionMessage icon="message-text-outline" text={emptyMessage} />
  ) : (
    <EmptyView illustration="messages" title="No messages" message={emptyMessage} />
  );

  return (
    <Column flex={1} style={styles.conversation}>
      <ThreadScrollView
        latestMessageId={followsThread ? query.data?.at(-1)?.id : undefined}
        contentStyle={styles.content}
      >
        {header}
        {content ?? (
          <SectionQueryView query={query} empty={empty}>
            {(messages) => (
              <MessageThread
                messages={messages}
                viewer="staff"
                utcOffsetMinutes={utcOffsetMinutes}
              />
            )}
          </SectionQueryView>
        )}
      </ThreadScrollView>
      {footer}
      {canSend && (
        <MessageComposer
          label="Message this flight"
          templates={TEMPLATES}
          initialText={unsentText}
          onChangeText={storeUnsentText}
          onSend={(draft) => {
            onSend?.();
            return sendMessage.mutateAsync(draft);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  conversation: { paddingBottom: spacing.lg },
  content: { paddingVertical: spacing.sm },
});
