import { useState } from 'react';

import type { StartListFile } from '@/api/generated';
import { useServices } from '@/hooks/useServices';
import { type StartListSource, useReadStartListFile } from '@/hooks/useStartListImport';

export interface LoadedStartList extends StartListSource {
  table: StartListFile;
  /** Increases with each successful read. */
  version: number;
}

export interface StartListReader {
  /** The last file that could be read. */
  startList: LoadedStartList | undefined;
  isReading: boolean;
  error: unknown;
  pickFile: () => Promise<void>;
  readFile: (source: StartListSource) => void;
}

const FILE_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];

export function useStartListFile(eventId: string): StartListReader {
  const { files } = useServices();
  const { mutate, isPending, error } = useReadStartListFile(eventId);
  const [startList, setStartList] = useState<LoadedStartList>();

  function readFile(source: StartListSource): void {
    mutate(source, {
      onSuccess: (table) =>
        setStartList((previous) => ({ ...source, table, version: (previous?.version ?? 0) + 1 })),
    });
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile(FILE_TYPES);
    if (file) readFile({ file, options: {} });
  }

  return { startList, isReading: isPending, error, pickFile, readFile };
}
