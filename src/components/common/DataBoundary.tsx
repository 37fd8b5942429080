import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';

import {useConnectionState} from 'src/hooks/useConnectionState';
import type {LiveData} from 'src/hooks/useLiveData';
import {toAppError} from 'src/networking/errors';
import {AppError} from 'src/utils/appError';

import {EmptyState, ErrorState, type EmptyStateProps} from './EmptyState';
import {Notice} from './Notice';
import {OfflineNotice} from './OfflineNotice';
import {SkeletonList} from './Skeleton';
import {Stack} from './Stack';

type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'error' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  refetch(): unknown;
};

const DEFAULT_MISSING_STATE: EmptyStateProps = {
  icon: 'search-off',
  tone: 'neutral',
  title: 'No longer here',
  message: 'This has been deleted.',
};

function toLiveData<Data>(source: LiveData<Data> | QueryState<Data>): LiveData<Data> {
  if ('refresh' in source) {
    return source;
  }
  return {
    data: source.data,
    updatedAt: source.dataUpdatedAt,
    // A query reports an unreachable server as its error.
    isConnected: true,
    error: source.error ? toAppError(source.error) : null,
    refresh: () => source.refetch(),
  };
}

function describeReadError(error: AppError): string {
  return error.kind === 'permission-denied' ? 'Your role doesn’t give access to this.' : error.message;
}

interface ConnectionNoticeProps {
  source: LiveData<unknown> | QueryState<unknown>;
  isErrorOnly?: boolean;
}

/** The one-line notice above data that may be out of date. */
export function ConnectionNotice({source, isErrorOnly = false}: ConnectionNoticeProps): ReactElement | null {
  const {updatedAt, isConnected, error, refresh} = toLiveData(source);
  const connection = useConnectionState(isConnected);
  if (error && connection !== 'offline') {
    return (
      <Notice
        tone="fault"
        message={describeReadError(error)}
        action={{label: 'Try again', onPress: refresh}}
      />
    );
  }
  if (isErrorOnly || connection === 'connected' || connection === 'connecting') {
    return null;
  }
  return (
    <OfflineNotice
      cause={connection === 'offline' ? undefined : 'Can’t reach Fieldwatt.'}
      updatedAt={updatedAt}
    />
  );
}

interface DataBoundaryProps<Data> {
  source: LiveData<Data> | QueryState<Data>;
  /** The shape of the content. */
  skeleton?: ReactNode;
  /** Shown when the data is null. */
  missing?: Partial<EmptyStateProps>;
  /** For one section of a screen: small states, and no offline notice beside the screen's own. */
  isCompact?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders the loading, offline, error and missing states of a listener or a query, or else its data. */
export function DataBoundary<Data>({
  source,
  skeleton,
  missing,
  isCompact = false,
  children,
}: DataBoundaryProps<Data>): ReactElement {
  const {data, isConnected, error, refresh} = toLiveData(source);
  const connection = useConnectionState(isConnected);

  if (data === null) {
    return <EmptyState {...DEFAULT_MISSING_STATE} isCompact={isCompact} {...missing} />;
  }
  if (data === undefined) {
    if (connection === 'offline') {
      return (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="You’re offline"
          message="This isn’t saved on your phone yet. It will load when you’re back online."
          isCompact={isCompact}
        />
      );
    }
    if (error || connection === 'unreachable') {
      return (
        <ErrorState
          message={describeReadError(error ?? new AppError('unavailable'))}
          onRetry={refresh}
          isCompact={isCompact}
        />
      );
    }
    return (
      <Stack accessible aria-label="Loading" aria-busy>
        {skeleton ?? <SkeletonList rowCount={isCompact ? 1 : 4} />}
      </Stack>
    );
  }

  return (
    <>
      <ConnectionNotice source={source} isErrorOnly={isCompact} />
      {children(data)}
    </>
  );
}
