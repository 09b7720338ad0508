import { getDocumentAsync } from 'expo-document-picker';

import { type FileService, UPLOAD_TIMEOUT_MS } from './types';

export const browserFiles: FileService = {
  pickFile: async (types) => {
    const { assets } = await getDocumentAsync({ type: types, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      requestOptions: { body: { file }, timeout: UPLOAD_TIMEOUT_MS },
    };
  },

  saveFile: ({ name, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
