import {errorCodes, isErrorWithCode, keepLocalCopy, pick, types} from '@react-native-documents/picker';

import type {DocumentPicker} from 'src/device/files';

import {moveToCache} from './files';

/** Resolves to null when the user cancels the system's document dialog. */
export async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    // Some Android providers report a CSV file as plain text or as a spreadsheet.
    const documents = await catchCancellation(pick({type: [types.csv, types.plainText, types.xls].flat()}));
    if (documents === null) {
      return null;
    }
    const name = documents[0].name ?? 'import.csv';
    const [copy] = await keepLocalCopy({
      files: [{uri: documents[0].uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying ${name} failed: ${copy.copyError}`);
    }
    return {...(await moveToCache(copy.localUri)), name, contentType: 'text/csv'};
  },
};
