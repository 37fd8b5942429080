import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import type {CommandInput} from 'domain/commands';
import {buildImportKey} from 'domain/imports/keys';
import type {FileImport, ImportReview} from 'domain/imports/types';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {useDevice} from 'src/device';
import {sendCommand} from 'src/networking/commands';
import {observeImport, observeRecentImports} from 'src/networking/imports';
import {AppError} from 'src/utils/appError';
import {createId} from 'src/utils/ids';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';
import {useMediaStore} from './useMediaStore';
import {useOrganisation} from './useOrganisation';

export interface UploadedFile {
  importId: string;
  fileName: string;
}

/** Only managers may read them. Newest first. */
export function useRecentImports(siteId: string): LiveData<FileImport[]> {
  return useLiveList<FileImport>(
    'imports',
    siteId,
    useCallback((backend, observer) => observeRecentImports(backend, siteId, observer), [siteId]),
  );
}

export function useFileImport(importId: string): LiveData<FileImport | null> {
  return useLiveDocument<FileImport>(
    'imports',
    importId,
    useCallback((backend, observer) => observeImport(backend, importId, observer), [importId]),
  );
}

/** `upload` opens the file picker and sends the file; its result is null when the user cancels. */
export function useFileUpload(): {
  upload: UseMutationResult<UploadedFile | null, Error, void>;
  /** Null unless a file is being sent. */
  sentRatio: number | null;
} {
  const {documentPicker, files} = useDevice();
  const {orgId, userId} = useOrganisation().member;
  const mediaStore = useMediaStore();
  const [sentRatio, setSentRatio] = useState<number | null>(null);
  const upload = useMutation({
    async mutationFn() {
      const file = await documentPicker.pickCsvFile().catch(() => {
        throw new AppError(
          'refused',
          'The file couldn’t be opened. Save it on this phone, then choose it again.',
        );
      });
      if (file === null) {
        return null;
      }
      try {
        if (file.sizeBytes > MAX_UPLOAD_BYTES) {
          throw new AppError(
            'refused',
            `The file is larger than ${MAX_UPLOAD_BYTES / 1e6} MB. Export a shorter period at a time.`,
          );
        }
        const importId = createId();
        setSentRatio(0);
        await mediaStore.put(buildImportKey({orgId, userId, id: importId}), file, setSentRatio);
        return {importId, fileName: file.name};
      } finally {
        setSentRatio(null);
        await files.remove(file.uri);
      }
    },
  });
  return {upload, sentRatio};
}

/** The previous review stays as placeholder data while the server reads the file with new settings. */
export function useImportReview(input: CommandInput<'reviewImport'>): UseQueryResult<ImportReview> {
  const {backend} = useOrganisation();
  return useQuery({
    queryKey: ['importReview', input],
    placeholderData: keepPreviousData,
    queryFn: () =>
      sendCommand(backend, {name: 'reviewImport', commandId: createId(), orgId: backend.orgId, input}),
  });
}
