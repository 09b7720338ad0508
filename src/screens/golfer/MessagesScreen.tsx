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
import AlertsOffNotice from '@/components/round/AlertsOffNotice';
import RoundOfflineNotice from '@/components/round/RoundOfflineNotice';
import { useMessageActions } from '@/components/round/useMessageActions';
import { useActiveRound, useRoundPolling } from '@/hooks/rounds/useActiveRound';
import { useRoundMessages } from '@/hooks/rounds/useRoundMessages';
import { isUnread } from '@/services/round/messages';
import { spacing } from '@/theme';

const QUICK_REPLIES: MessageDraft[] = [
  { body: 'We are held up' },
  { body: 'Looking for a ball' },
  { body: 'We need help' },
  { body: 'We will catch up' },
  { body: 'Thank you' },
];

export default function MessagesScreen(): ReactElement {
  useRoundPolling('messages');
  const { course, flight } = useActiveRound();
  const { messages, sendReply } = useRoundMessages();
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
      <RoundOfflineNotice />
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
