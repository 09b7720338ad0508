import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/generated';
import { Button, EmptyView } from '@/components/common';
import HelpButton from '@/components/help/HelpButton';
import { Screen } from '@/components/layout';
import {
  MessageComposer,
  type MessageDraft,
  MessageThread,
  ThreadScrollView,
} from '@/components/messages';
import AlertsOffNotice from '@/components/activeFlight/AlertsOffNotice';
import FlightOfflineNotice from '@/components/activeFlight/FlightOfflineNotice';
import { useMessageActions } from '@/components/activeFlight/useMessageActions';
import { useActiveFlight, useFlightPolling } from '@/hooks/activeFlight/useActiveFlight';
import { useActiveFlightMessages } from '@/hooks/activeFlight/useActiveFlightMessages';
import { isUnread } from '@/services/flight/messages';
import { spacing } from '@/theme';

const QUICK_REPLIES: MessageDraft[] = [
  { body: 'We are held up' },
  { body: 'Looking for a ball' },
  { body: 'We need help' },
  { body: 'We will catch up' },
  { body: 'Thank you' },
];

export default function MessagesScreen(): ReactElement {
  useFlightPolling('messages');
  const { course, flight } = useActiveFlight();
  const { messages, sendReply } = useActiveFlightMessages();
  const listActions = useMessageActions();

  function renderActions(message: Message): ReactElement[] | null {
    const actions = listActions(message);
    if (actions.length === 0) return null;
    return actions.map((action) => <Button key={action.label} {...action} />);
  }

  return (
    <Screen
      title="Messages"
      subtitle={`${course.name} staff`}
      trailing={<HelpButton />}
      layout="fixed"
      hasHillFooter
    >
      <FlightOfflineNotice />
      <AlertsOffNotice style={styles.notice} />
      <ThreadScrollView latestMessageId={messages.at(-1)?.id}>
        {messages.length > 0 ? (
          <MessageThread
            messages={messages}
            viewer="golfer"
            utcOffsetMinutes={flight.utcOffsetMinutes}
            renderActions={renderActions}
          />
        ) : (
          <EmptyView
            illustration="messages"
            title="No messages yet"
            message="Need a hand? Tell the staff below."
          />
        )}
      </ThreadScrollView>
      <View style={styles.composer}>
        <MessageComposer
          label="Message the staff"
          templates={QUICK_REPLIES}
          onSend={({ body }) =>
            sendReply(
              body,
              messages.filter(isUnread).map(({ id }) => id),
            )
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  composer: { paddingBottom: spacing.sm },
});
