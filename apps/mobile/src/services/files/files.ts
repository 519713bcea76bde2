import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { Files } from './types';

export const files: Files = {
  async pick() {
    // Banks and chat apps label spreadsheets with all sorts of types, so none is filtered out.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },

  async write(name, mimeType, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, name, mimeType };
  },
};
