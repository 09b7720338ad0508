import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type FileService, UPLOAD_TIMEOUT_MS } from './types';

declare global {
  interface FormData {
    /** React Native uploads a file from its URI, and does not accept a Blob. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const phoneFiles: FileService = {
  pickFile: async (types) => {
    const { assets } = await getDocumentAsync({ type: types });
    if (!assets?.[0]) return null;

    const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
    const file = new File(uri);
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return {
      name,
      sizeBytes: file.size,
      requestOptions: {
        body: { file },
        timeout: UPLOAD_TIMEOUT_MS,
        bodySerializer: () => formData,
      },
    };
  },

  saveFile: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
