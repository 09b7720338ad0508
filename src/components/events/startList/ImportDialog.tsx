import type { ReactElement } from 'react';

import { Chip, Dialog, Row, Text } from '@/components/common';
import { FormError } from '@/components/forms';
import { COLUMN_LABELS } from '@/components/sheets/mappingOptions';
import { useSheetReader } from '@/components/sheets/useSheetReader';
import { useReadStartListFile } from '@/hooks/sheets/useStartListImport';

import type { EventProps } from '../types';
import ImportPreviewDialog from './ImportPreviewDialog';

interface ImportDialogProps extends EventProps {
  onDismiss: () => void;
}

const OPTIONAL_COLUMNS = ['email', 'handicap', 'teeSet', 'gender', 'teeTime', 'startHole'] as const;

export default function ImportDialog(props: ImportDialogProps): ReactElement {
  const reader = useSheetReader(useReadStartListFile(props.event.id));
  const { sheet, error, isReading, pickFile } = reader;

  if (sheet)
    return <ImportPreviewDialog key={sheet.version} {...props} sheet={sheet} reader={reader} />;
  return (
    <Dialog
      title="Import start list"
      description="Choose a CSV or Excel (xlsx) file with one player or one flight per row. Only the name is needed; these columns are read in any order."
      maxWidth={520}
      onDismiss={props.onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: 'Choose file',
        icon: 'file-table-outline',
        isBusy: isReading,
        onPress: pickFile,
      }}
    >
      <Row wrap>
        <Chip label={COLUMN_LABELS.name} tone="ok" />
        {OPTIONAL_COLUMNS.map((column) => (
          <Chip key={column} label={COLUMN_LABELS[column]} />
        ))}
      </Row>
      <Text color="onSurfaceVariant">
        Tee times become flights. You check everything before it is saved, and importing again
        updates the list without duplicates.
      </Text>
    </Dialog>
  );
}
