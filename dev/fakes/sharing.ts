import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Sharing} from 'src/device/sharing';

import type {FakeFileSystem, FileContent} from './files';

type SharedFile = Parameters<Sharing['shareFile']>[0];

interface SharingState {
  sharedFiles: (SharedFile & FileContent)[];
  savedFiles: (SharedFile & FileContent)[];
  sharedTexts: string[];
  clipboardText: string | null;
  isSaveCancelled: boolean;
}

export interface FakeSharing extends Sharing {
  state: StoreApi<SharingState>;
}

export function createFakeSharing(files: FakeFileSystem): FakeSharing {
  const state = createStore<SharingState>(() => ({
    sharedFiles: [],
    savedFiles: [],
    sharedTexts: [],
    clipboardText: null,
    isSaveCancelled: false,
  }));
  return {
    state,
    async shareFile(file) {
      const bytes = await files.readBytes(file.uri);
      state.setState(({sharedFiles}) => ({sharedFiles: [...sharedFiles, {...file, bytes}]}));
    },
    async shareText(text) {
      state.setState(({sharedTexts}) => ({sharedTexts: [...sharedTexts, text]}));
    },
    async saveFile(file) {
      if (state.getState().isSaveCancelled) {
        return false;
      }
      const bytes = await files.readBytes(file.uri);
      state.setState(({savedFiles}) => ({savedFiles: [...savedFiles, {...file, bytes}]}));
      return true;
    },
    copyText: clipboardText => state.setState({clipboardText}),
  };
}
