import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  importTeeSheet,
  previewTeeSheet,
  readTeeSheetFile,
  readTeeSheetText,
  type TeeSheetFile,
  type TeeSheetImport,
  type TeeSheetImportRequest,
  type TeeSheetImportUndo,
  type TeeSheetImportUndoResult,
  type TeeSheetPreview,
  undoTeeSheetImport,
} from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import type { FileSource } from '../sheets/sheetSource';
import { useTeeSheetMutation } from './useTeeSheetChanges';

export function useReadTeeSheetFile(courseId: string): Mutation<FileSource, TeeSheetFile> {
  return useMutation({
    mutationFn: async ({ file, options }: FileSource) =>
      (await readTeeSheetFile({ ...file.requestOptions, path: { courseId }, query: options })).data,
  });
}

export function useReadTeeSheetText(courseId: string): Mutation<string, TeeSheetFile> {
  return useMutation({
    mutationFn: async (text: string) =>
      (await readTeeSheetText({ path: { courseId }, body: { text } })).data,
  });
}

export function useTeeSheetPreview(
  courseId: string,
  body: TeeSheetImportRequest,
): UseQueryResult<TeeSheetPreview, unknown> {
  const options = { path: { courseId }, body };
  return useQuery({
    queryKey: [{ _id: 'previewTeeSheet', ...options }],
    queryFn: async ({ signal }) => (await previewTeeSheet({ ...options, signal })).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useImportTeeSheet(
  courseId: string,
): Mutation<TeeSheetImportRequest, TeeSheetImport> {
  return useTeeSheetMutation((body: TeeSheetImportRequest) =>
    importTeeSheet({ path: { courseId }, body }),
  );
}

export function useUndoTeeSheetImport(
  courseId: string,
): Mutation<TeeSheetImportUndo, TeeSheetImportUndoResult> {
  return useTeeSheetMutation((body: TeeSheetImportUndo) =>
    undoTeeSheetImport({ path: { courseId }, body }),
  );
}
