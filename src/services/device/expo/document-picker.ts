import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../interaction';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: mail apps often save an .ics file as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    // React Native's FormData takes this object in place of a Blob, and streams the file from `uri`.
    const fileReference = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      formDataValue: fileReference as unknown as Blob,
    };
  },
};
