import type { ReactElement } from 'react';

import type { Message } from '@/api/generated';
import { formatMessageText, formatSenderName } from '@/components/messages/messageWording';
import { useMessageActions } from '@/components/activeFlight/useMessageActions';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import PromptCard from './PromptCard';

interface MessagePromptProps {
  message: Message;
}

/** An unread staff message, which the golfer can answer without leaving the map. */
export default function MessagePrompt({ message }: MessagePromptProps): ReactElement | null {
  const navigation = useRootNavigation();
  const listActions = useMessageActions();
  const replyAction = {
    label: 'Reply',
    onPress: () => navigation.navigate('Round', { screen: 'Messages' }),
  };
  const [primaryAction, secondaryAction = replyAction] = listActions(message);
  if (!primaryAction) return null;

  return (
    <PromptCard
      content={{
        icon: 'shield-account',
        title: formatSenderName(message),
        message: formatMessageText(message),
      }}
      primaryAction={primaryAction}
      secondaryAction={secondaryAction}
    />
  );
}
