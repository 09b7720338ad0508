import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { Column, Dialog, Notice, Text, useConfirm } from '@/components/common';
import QrCode from '@/components/common/QrCode';
import { FormError } from '@/components/forms';
import { useCreateClubhouseLink, useRevokeClubhouseLink } from '@/hooks/events/useClubhouse';

import CopyButton from '../CopyButton';

interface ClubhouseLinkDialogProps {
  event: EventDetail;
  onDismiss: () => void;
}

export default function ClubhouseLinkDialog({
  event,
  onDismiss,
}: ClubhouseLinkDialogProps): ReactElement {
  const confirm = useConfirm();
  const creation = useCreateClubhouseLink(event.id);
  const revocation = useRevokeClubhouseLink(event.id);
  const url = creation.data?.url;
  const error = creation.error ?? revocation.error;

  function confirmRevocation(verb: string): Promise<boolean> {
    return confirm({
      title: `${verb} the link?`,
      message: 'Every screen that uses the current link stops showing the leaderboard.',
      confirmLabel: verb,
      isDestructive: true,
    });
  }

  async function createLink(): Promise<void> {
    if (event.hasClubhouseLink && !(await confirmRevocation('Replace'))) return;
    revocation.reset();
    creation.mutate();
  }

  async function revokeLink(): Promise<void> {
    if (await confirmRevocation('Revoke'))
      revocation.mutate(undefined, { onSuccess: creation.reset });
  }

  return (
    <Dialog
      title="Clubhouse screen"
      description="A full-screen leaderboard for a TV, which pages through the field. Anyone with its link sees names and scores without signing in, and can change nothing."
      maxWidth={520}
      dismissLabel="Close"
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={
        url
          ? { label: 'Open screen', icon: 'open-in-new', onPress: () => Linking.openURL(url) }
          : {
              label: event.hasClubhouseLink ? 'Create a new link' : 'Create link',
              isBusy: creation.isPending,
              onPress: createLink,
            }
      }
    >
      {url !== undefined && (
        <>
          <Column align="center">
            <QrCode value={url} label="QR code of the clubhouse link" />
          </Column>
          <Text selectable variant="bodySmall" align="center">
            {url}
          </Text>
          <Column align="center">
            <CopyButton label="Copy link" text={url} />
          </Column>
        </>
      )}
      {event.hasClubhouseLink && (
        <Notice
          icon="link-variant"
          action={{ label: 'Revoke link', isBusy: revocation.isPending, onPress: revokeLink }}
        >
          {url
            ? 'Copy the link now. It is shown only once.'
            : 'A link is in use. It cannot be shown again, but you can replace it.'}
        </Notice>
      )}
      {revocation.isSuccess && <Notice tone="ok">The link no longer works.</Notice>}
      {!event.isLiveScoringEnabled && event.status !== 'closed' && (
        <Notice tone="warning">
          Live scoring is off, so the screen shows scores only after you close the event.
        </Notice>
      )}
    </Dialog>
  );
}
