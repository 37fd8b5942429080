import Clipboard from '@react-native-clipboard/clipboard';
import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {Sharing} from 'src/device/sharing';

import {catchCancellation} from './documentPicker';
import {files} from './files';

/** The receiver sees the file's name on disk, and Android's share provider serves only the cache directory. */
async function createNamedCopy({uri, name}: {uri: string; name: string}): Promise<string> {
  const copyUri = files.getUri('cache', `outgoing/${name.replace(/[/\\:]/g, '-')}`);
  await files.copy(uri, copyUri);
  return copyUri;
}

export const sharing: Sharing = {
  async shareFile(file) {
    await Share.open({url: await createNamedCopy(file), type: file.contentType, failOnCancel: false});
  },
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async saveFile(file) {
    const sourceUris = [await createNamedCopy(file)];
    const results = await catchCancellation(
      saveDocuments({sourceUris, fileName: file.name, mimeType: file.contentType, copy: true}),
    );
    if (results?.[0].error) {
      throw new Error(`Saving ${file.name} failed: ${results[0].error}`);
    }
    return results !== null;
  },
  copyText: text => Clipboard.setString(text),
};
