import type {ReactElement, ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';

import {useAnnouncement} from 'src/hooks/useAnnouncement';

import {Stack} from '../Stack';
import {Text} from '../Text';

/** What every field of a react-hook-form form takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shares the width of a row with the other fields in it. */
  isFlexible?: boolean;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  isFlexible?: boolean;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({label, hint, errorMessage, isFlexible, children}: FieldFrameProps): ReactElement {
  const note = errorMessage ?? hint;
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <Stack gap="xs" isFlexible={isFlexible}>
      <Text variant="bodySmall" weight="medium" color="secondary">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'fault' : 'tertiary'}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
