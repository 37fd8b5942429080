import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {MIN_PASSWORD_LENGTH} from 'domain/accounts/schemas';
import {TextField, type FieldProps} from 'src/components/common';

import {PASSWORD_INPUT_PROPS} from './inputProps';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  return (
    <TextField
      {...props}
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Any other phone will be signed out.`}
      {...PASSWORD_INPUT_PROPS}
      autoComplete="new-password"
    />
  );
}
