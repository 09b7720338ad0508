import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { Column, Dialog, Notice, Text } from '@/components/common';
import QrCode from '@/components/common/QrCode';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';
import { spacing } from '@/theme';

import CopyButton from '../CopyButton';

interface EventCodeDialogProps {
  event: EventDetail;
  onDismiss: () => void;
}

export default function EventCodeDialog({ event, onDismiss }: EventCodeDialogProps): ReactElement {
  const createJoinUrl = useJoinUrl();
  const joinUrl = createJoinUrl(event.code);

  return (
    <Dialog
      title="Event code"
      description={
        event.isOpenEntryEnabled
          ? 'Entry is open: anyone who enters this code under Start round can take part.'
          : 'Golfers enter this under Start round. It finds their flight by their e-mail address; the others use the code on their flight card.'
      }
      onDismiss={onDismiss}
    >
      <Column align="center" gap="sm">
        <QrCode value={joinUrl} label="QR code to join the event" />
        <Text selectable variant="displayMedium" style={styles.code}>
          {event.code}
        </Text>
        <CopyButton
          label="Copy invitation"
          text={`Join ${event.name} in Fairpace with the code ${event.code}: ${joinUrl}`}
        />
      </Column>
      {event.status === 'draft' && <Notice>The code works once you go live.</Notice>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs },
});
