import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TeeSheet } from '@/api/generated';
import { Button, Dialog } from '@/components/common';
import { FormError, OutlinedInput, useConfirmDiscard } from '@/components/forms';
import { useSheetReader } from '@/components/sheets/useSheetReader';
import { useServices } from '@/hooks/common/useServices';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useReadTeeSheetFile, useReadTeeSheetText } from '@/hooks/teeSheet/useTeeSheetImport';
import { formatLocalDate } from '@/utils';

import PreviewDialog from './PreviewDialog';

interface ImportDialogProps {
  sheet: TeeSheet;
  /** The user can have chosen another date than the sheet's. */
  onImported: (date: string) => void;
  onDismiss: () => void;
}

export default function ImportDialog({
  sheet,
  onImported,
  onDismiss,
}: ImportDialogProps): ReactElement {
  const courseId = useStaffCourse().id;
  const { browser } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const reader = useSheetReader(useReadTeeSheetFile(courseId));
  const textMutation = useReadTeeSheetText(courseId);
  const [text, setText] = useState('');
  const error = reader.error ?? textMutation.error;
  const pastedSheet = textMutation.data && {
    table: textMutation.data,
    source: undefined,
    version: 0,
  };
  const loadedSheet = reader.sheet ?? pastedSheet;

  function handleImported(date: string): void {
    onDismiss();
    onImported(date);
  }

  async function handleDismiss(): Promise<void> {
    if (text.trim() === '' || (await confirmDiscard())) onDismiss();
  }

  if (loadedSheet) {
    return (
      <PreviewDialog
        key={loadedSheet.version}
        teeSheet={sheet}
        sheet={loadedSheet}
        reader={reader}
        onImported={handleImported}
        // The pasted text stays, so that a mistake in it can be corrected.
        onDismiss={reader.sheet ? onDismiss : textMutation.reset}
      />
    );
  }
  return (
    <Dialog
      title="Import or paste"
      description={`The bookings for ${formatLocalDate(sheet.date, 'long')}, from your booking system or a spreadsheet. You check every change before it is saved.`}
      maxWidth={560}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: 'Check rows',
        isBusy: textMutation.isPending,
        isDisabled: text.trim() === '',
        onPress: () => textMutation.mutate(text),
      }}
      onDismiss={handleDismiss}
    >
      {browser && (
        <Button
          icon="file-table-outline"
          label="Choose a CSV or xlsx file"
          isBusy={reader.isReading}
          onPress={reader.pickFile}
        />
      )}
      <OutlinedInput
        multiline
        label={browser ? 'Or paste rows' : 'Paste rows'}
        placeholder={'08:00 Jordan Vale, Noor Haddad\n08:10 Finn Garland x 4'}
        hint={
          browser ? 'With or without headings' : 'To import a file, open Fairpace on a computer.'
        }
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        contentStyle={styles.rows}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { height: 160 },
});
