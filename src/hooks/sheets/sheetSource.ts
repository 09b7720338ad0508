import type { ReadStartListFileData } from '@/api/generated';
import type { PickedFile } from '@/services/files/types';

export type SheetFileOptions = NonNullable<ReadStartListFileData['query']>;

export interface FileSource {
  file: PickedFile;
  options: SheetFileOptions;
}
