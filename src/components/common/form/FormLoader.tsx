import {useState, type ReactElement, type ReactNode} from 'react';

import type {LiveData} from 'src/hooks/useLiveData';
import {SIZES} from 'src/theme';

import {DataBoundary} from '../DataBoundary';
import {Screen} from '../Screen';
import {Skeleton} from '../Skeleton';
import {Stack} from '../Stack';

const SKELETON_LABEL_WIDTHS = [60, 110, 80, 130];
const FIELDS_SKELETON = SKELETON_LABEL_WIDTHS.map(width => (
  <Stack key={width} gap="sm">
    <Skeleton width={width} height={14} />
    <Skeleton height={SIZES.control} radius="full" />
  </Stack>
));

interface FormLoaderProps<Data> {
  title: string;
  source: LiveData<Data | null>;
  /** The shape of a form that is not a column of inputs. */
  skeleton?: ReactNode;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/**
 * Shows a form's loading, error and missing states. Once shown, the form stays mounted even if its document
 * is deleted, so that typed text is kept and a deletion from the form finishes without a flash.
 */
export function FormLoader<Data>({
  title,
  source,
  skeleton = FIELDS_SKELETON,
  children,
}: FormLoaderProps<Data>): ReactElement {
  const [lastData, setLastData] = useState(source.data);
  if (source.data && source.data !== lastData) {
    setLastData(source.data);
  }
  if (lastData) {
    return children(lastData);
  }
  return (
    <Screen title={title}>
      <DataBoundary source={source} skeleton={skeleton}>
        {() => null}
      </DataBoundary>
    </Screen>
  );
}
