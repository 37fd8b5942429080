import type {ReactElement} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';

import {useOfflineReason} from 'src/hooks/useOfflineReason';

import {Button} from '../Button';
import {Notice} from '../Notice';

interface FormFooterProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  /** For work that precedes the submission. */
  isBusy?: boolean;
  onSubmit: () => void;
}

/** The button of a form that needs the server. It also reports errors, since their fields may be out of view. */
export function FormFooter<Values extends FieldValues, Output>({
  control,
  label,
  isBusy,
  onSubmit,
}: FormFooterProps<Values, Output>): ReactElement {
  const {errors, isSubmitting} = useFormState({control});
  const offlineReason = useOfflineReason();
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');
  const message = errors.root?.message ?? (hasFieldError ? 'Some fields above need a correction.' : null);
  return (
    <>
      {message !== null && <Notice tone="fault" message={message} />}
      <Button
        label={label}
        isBusy={isBusy || isSubmitting}
        disabledReason={offlineReason}
        onPress={onSubmit}
      />
    </>
  );
}
