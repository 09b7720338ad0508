import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, Column } from '@/components/common';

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

const PAGE_SIZE = 30;

/** Shows the latest page at first. It does not scroll: place it in a `ThreadScrollView`. */
export default function MessageThread({
  messages,
  viewer,
  utcOffsetMinutes,
  renderActions,
}: MessageThreadProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Column role="log" aria-label="Messages" aria-live="polite" gap="sm">
      {messages.length > visibleCount && (
        <Button
          variant="text"
          label="Show earlier messages"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {messages.slice(-visibleCount).map((message) => (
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
