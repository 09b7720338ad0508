import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import {
  type ButtonProps,
  Dialog,
  Notice,
  QueryView,
  SkeletonList,
  useConfirm,
} from '@/components/common';
import { FormError } from '@/components/forms';

import MappingFields, { type ColumnChoice } from './MappingFields';
import SheetReport, { type SheetPreview, type SheetRequest } from './SheetReport';
import type { LoadedSheet, SheetReader } from './useSheetReader';

interface SheetPreviewDialogProps<Preview> {
  title: string;
  sheet: LoadedSheet;
  reader: SheetReader;
  columnChoice: ColumnChoice;
  /** Hides the mapping until the user asks for it. */
  isMappingRemembered?: boolean;
  request: SheetRequest;
  query: UseQueryResult<Preview, unknown>;
  importAction: ButtonProps;
  importError: unknown;
  onChange: (changes: Partial<SheetRequest>) => void;
  onDismiss: () => void;
  children: (preview: Preview) => ReactNode;
}

/** Only a Unicode file reveals its encoding. Any other detected encoding can be wrong. */
function isEncodingUncertain({ table, source }: LoadedSheet): boolean {
  if (!source || source.options.encoding) return false;
  return table.encoding !== null && !/^utf/i.test(table.encoding);
}

export default function SheetPreviewDialog<Preview extends SheetPreview>({
  title,
  sheet,
  reader,
  columnChoice,
  isMappingRemembered = false,
  request,
  query,
  importAction,
  importError,
  onChange,
  onDismiss,
  children,
}: SheetPreviewDialogProps<Preview>): ReactElement {
  const confirm = useConfirm();
  const [isMappingShown, setIsMappingShown] = useState(!isMappingRemembered);
  const file = sheet.source?.file;
  const error = reader.error ?? importError;
  const pickAction = {
    label: 'Choose another file',
    isBusy: reader.isReading,
    onPress: reader.pickFile,
  };
  const mappingAction = { label: 'Change columns', onPress: () => setIsMappingShown(true) };

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this import?',
      message: 'Nothing has been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep checking',
      isDestructive: true,
    });
    if (isConfirmed) onDismiss();
  }

  return (
    <Dialog
      title={title}
      maxWidth={1000}
      onDismiss={confirmDismissal}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        ...importAction,
        isDisabled: !query.data?.canImport || query.isPlaceholderData || reader.isReading,
      }}
    >
      <Notice
        tone="neutral"
        icon="file-table-outline"
        title={file?.name ?? 'Pasted rows'}
        action={isMappingShown ? file && pickAction : mappingAction}
      >
        {isMappingShown
          ? 'Each field below shows the column that it is read from.'
          : 'The columns are read as they were last time.'}
      </Notice>
      {isMappingShown && (
        <MappingFields
          sheet={sheet}
          columnChoice={columnChoice}
          mapping={request.mapping}
          onChangeMapping={(mapping) => onChange({ mapping })}
          onChangeSource={reader.readFile}
        />
      )}
      {isEncodingUncertain(sheet) && (
        <Notice
          tone="warning"
          title="Check the names with accents"
          action={isMappingShown ? undefined : { ...mappingAction, label: 'Show Alphabet' }}
        >
          This file does not say which alphabet it uses. If a name looks wrong, choose another under
          Alphabet.
        </Notice>
      )}
      <QueryView query={query} skeleton={<SkeletonList variant="rows" />}>
        {(preview) => (
          <>
            <SheetReport preview={preview} request={request} onChange={onChange} />
            {children(preview)}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
