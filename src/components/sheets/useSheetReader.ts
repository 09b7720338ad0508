import { useState } from 'react';

import type { SheetFile } from '@/api/generated';
import type { Mutation } from '@/hooks/common/useIdempotentMutation';
import { useServices } from '@/hooks/common/useServices';
import type { FileSource } from '@/hooks/sheets/sheetSource';

export interface LoadedSheet<Table extends SheetFile = SheetFile> {
  /** Undefined for pasted rows. */
  source: FileSource | undefined;
  table: Table;
  /** Increases with each successful read. */
  version: number;
}

export interface SheetReader<Table extends SheetFile = SheetFile> {
  /** The last source that could be read. */
  sheet: LoadedSheet<Table> | undefined;
  isReading: boolean;
  error: unknown;
  pickFile: () => Promise<void>;
  readFile: (source: FileSource) => void;
}

const FILE_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];

export function useSheetReader<Table extends SheetFile>({
  mutate,
  isPending,
  error,
}: Mutation<FileSource, Table>): SheetReader<Table> {
  const { files } = useServices();
  const [sheet, setSheet] = useState<LoadedSheet<Table>>();

  function readFile(source: FileSource): void {
    mutate(source, {
      onSuccess: (table) =>
        setSheet((previous) => ({ source, table, version: (previous?.version ?? 0) + 1 })),
    });
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile(FILE_TYPES);
    if (file) readFile({ file, options: {} });
  }

  return { sheet, isReading: isPending, error, pickFile, readFile };
}
