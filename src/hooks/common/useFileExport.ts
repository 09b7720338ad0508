import { useMutation } from '@tanstack/react-query';
import { kebabCase } from 'es-toolkit';

import { getErrorMessage } from '@/api/errors';

import { useToast } from './useFeedback';
import { useServices } from './useServices';

const MIME_TYPES = { csv: 'text/csv', geojson: 'application/geo+json' };

interface FileExportRequest {
  /** Becomes the file name, without the characters that a file system rejects. */
  title: string;
  extension: keyof typeof MIME_TYPES;
  /** Calls a download operation with `options` added to its own. */
  download: (options: { responseType: 'arraybuffer' }) => Promise<{ data: unknown }>;
}

interface FileExport {
  exportFile: (request: FileExportRequest) => void;
  isExporting: boolean;
}

/** Saves a file from the API: as a download in a browser, through the share sheet on a phone. */
export function useFileExport(): FileExport {
  const { files } = useServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ title, extension, download }: FileExportRequest) => {
      const { data } = await download({ responseType: 'arraybuffer' });
      // The generated types do not follow `responseType`.
      const content = data as ArrayBuffer;
      await files.saveFile({
        name: `${kebabCase(title)}.${extension}`,
        mimeType: MIME_TYPES[extension],
        content,
      });
    },
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });
  return { exportFile: mutate, isExporting: isPending };
}
