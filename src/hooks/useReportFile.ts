import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {getReportFileName} from 'domain/reports/labels';
import type {Report} from 'domain/reports/types';
import {useDevice} from 'src/device';
import type {LocalFile} from 'src/device/files';
import {AppError} from 'src/utils/appError';

import {useIsOnline} from './useIsOnline';
import {useMediaStore} from './useMediaStore';

export type ReportFile = Omit<LocalFile, 'sizeBytes'>;

/** Downloads the PDF at `fileKey` once, so that it also opens offline. `discard` deletes the copy and fetches it again. */
export function useReportFile(
  report: Report,
  fileKey: string,
): UseQueryResult<ReportFile> & {discard(): Promise<void>} {
  const {files} = useDevice();
  const mediaStore = useMediaStore();
  const isOnline = useIsOnline();
  const name = getReportFileName(report);
  const uri = files.getUri('cache', `reports/${report.id}/${report.readyAt}/${name}`);
  const query = useQuery<ReportFile>({
    queryKey: ['reportFile', uri, isOnline],
    networkMode: 'always',
    // The system may empty the cache directory, so the file is looked for at every opening.
    gcTime: 0,
    placeholderData: previous => (previous?.uri === uri ? previous : undefined),
    async queryFn(): Promise<ReportFile> {
      if (!(await files.exists(uri))) {
        if (!isOnline) {
          throw new AppError('offline');
        }
        await files.download(await mediaStore.getUrl(fileKey), uri);
      }
      return {uri, name, contentType: 'application/pdf'};
    },
  });
  return {
    ...query,
    async discard() {
      await files.remove(uri);
      await query.refetch();
    },
  };
}
