import {QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {AppError} from 'src/utils/appError';

const MAX_RETRY_COUNT = 2;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isPermanent = error instanceof AppError && error.kind !== 'unavailable';
  return !isPermanent && failureCount < MAX_RETRY_COUNT;
}

/** Returns a query client that lives, with what it has cached, as long as the calling component. */
export function useQueryClientInstance(): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: {retry: shouldRetry},
          // A mutation's input may be a password, and one made offline must fail rather than wait.
          mutations: {gcTime: 0, networkMode: 'always'},
        },
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}
