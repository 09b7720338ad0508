import { MS_PER_SECOND } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { type ReactElement, useRef } from 'react';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';

import type { RoundSummary } from '@/api/generated';
import { Button, Dialog, useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useRoundCourse } from '@/hooks/history/useRoundCourse';
import { radii } from '@/theme';

import { createShareMessage } from '../summaryWording';
import CardPicture from './CardPicture';

interface ShareDialogProps {
  summary: RoundSummary;
  onDismiss: () => void;
}

const EXPORT_SIZE = { width: 1080, height: 1080 };
/** `toDataURL` has no error callback. */
const EXPORT_TIMEOUT_MS = 10 * MS_PER_SECOND;
const MAX_PREVIEW_SIZE = 360;
const DIALOG_INSETS = 88;

async function exportPng(picture: Svg | null): Promise<ArrayBuffer> {
  const base64 = await withTimeout(
    () => new Promise<string>((resolve) => picture?.toDataURL(resolve, EXPORT_SIZE)),
    EXPORT_TIMEOUT_MS,
  );
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export default function ShareDialog({ summary, onDismiss }: ShareDialogProps): ReactElement {
  const { files } = useServices();
  const showToast = useToast();
  const pictureRef = useRef<Svg>(null);
  const size = Math.min(MAX_PREVIEW_SIZE, useWindowDimensions().width - DIALOG_INSETS);
  const nines = useRoundCourse(summary.id)?.nines;
  const message = createShareMessage(summary);
  const showFailure = (): void => showToast('This round could not be shared.', { isError: true });
  const pictureSharing = useMutation({
    mutationFn: async () =>
      files.saveFile({
        name: `fairpace-${summary.playDate}.png`,
        mimeType: 'image/png',
        content: await exportPng(pictureRef.current),
      }),
    onError: showFailure,
  });

  return (
    <Dialog
      title="Share your round"
      dismissLabel="Close"
      onDismiss={onDismiss}
      action={{
        label: 'Share picture',
        isBusy: pictureSharing.isPending,
        onPress: () => pictureSharing.mutate(),
      }}
    >
      <View accessible role="img" aria-label={message} style={styles.picture}>
        <CardPicture ref={pictureRef} summary={summary} nines={nines} size={size} />
      </View>
      <Button
        variant="tonal"
        label="Share as text"
        onPress={() => Share.share({ message }).catch(showFailure)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
