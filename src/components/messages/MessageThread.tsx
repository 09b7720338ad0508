import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/common';

import MessageBubble from './MessageBubble';
import type { ThreadMessage, ThreadViewer } from './messageWording';

interface MessageThreadProps {
  /** Oldest first. */
  messages: readonly ThreadMessage[];
  viewer: ThreadViewer;
  utcOffsetMinutes: number;
  /** Buttons inside a message, such as Acknowledge. Returns null for a message without any. */
  renderActions?: (message: ThreadMessage) => ReactNode;
}

/** Does not scroll: place it in a `ThreadScrollView`. */
export default function MessageThread({
  messages,
  viewer,
  utcOffsetMinutes,
  renderActions,
}: MessageThreadProps): ReactElement {
  return (
    <Column role="log" aria-label="Messages" aria-live="polite" gap="sm">
      {messages.map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          viewer={viewer}
          utcOffsetMinutes={utcOffsetMinutes}
          actions={renderActions?.(message)}
        />
      ))}
    </Column>
  );
}
