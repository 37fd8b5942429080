import type {DocumentPicker} from 'src/device/files';

import type {FakeFileSystem, FileContent} from './files';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file that the user chooses next. */
  setNextFile(name: string, text: string): void;
}

/** With no file set, `promptForFile` decides; by default the user cancels. */
export function createFakeDocumentPicker(
  files: FakeFileSystem,
  promptForFile: () => Promise<FileContent | null> = async () => null,
): FakeDocumentPicker {
  let nextFile: FileContent | null = null;
  return {
    setNextFile(name, text) {
      nextFile = {name, contentType: 'text/csv', bytes: new TextEncoder().encode(text)};
    },
    async pickCsvFile() {
      const content = nextFile ?? (await promptForFile());
      nextFile = null;
      return content === null ? null : files.createTemporaryFile(content);
    },
  };
}
