import type {FileContent} from 'dev/fakes/files';

import {readBlob} from './mediaSource';

/** Opens the browser's file dialog. */
export function promptForFile(): Promise<FileContent | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,text/csv,text/plain';
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? readBlob(file.name, 'text/csv', file) : null);
    };
    input.click();
  });
}
