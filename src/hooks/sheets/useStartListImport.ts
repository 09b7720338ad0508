import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  importStartList,
  previewStartList,
  readStartListFile,
  type SheetFile,
  type StartListPreview,
  type StartListRequest,
} from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from '../events/useEvents';
import type { FileSource } from './sheetSource';

export function useReadStartListFile(eventId: string): Mutation<FileSource, SheetFile> {
  return useMutation({
    mutationFn: async ({ file, options }: FileSource) =>
      (await readStartListFile({ ...file.requestOptions, path: { eventId }, query: options })).data,
  });
}

export function useStartListPreview(
  eventId: string,
  body: StartListRequest,
): UseQueryResult<StartListPreview, unknown> {
  const options = { path: { eventId }, body };
  return useQuery({
    queryKey: [{ _id: 'previewStartList', ...options }],
    queryFn: async ({ signal }) => (await previewStartList({ ...options, signal })).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useImportStartList(eventId: string): Mutation<StartListRequest, StartListPreview> {
  return useEventMutation(eventId, (body: StartListRequest) =>
    importStartList({ path: { eventId }, body }),
  );
}
