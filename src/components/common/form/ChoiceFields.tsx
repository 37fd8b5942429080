import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {PickerInput} from '../Input';
import type {Option} from '../option';
import {OptionSheet} from '../OptionSheet';
import {SegmentedControl} from '../SegmentedControl';
import {SwitchRow, type SwitchRowProps} from '../SwitchRow';
import {FieldFrame, type FieldProps} from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...frame
}: ChoiceFieldProps<Values, Output> & {placeholder?: string}): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame errorMessage={fieldState.error?.message} {...frame}>
      <PickerInput
        label={frame.label}
        text={options.find(option => option.value === field.value)?.label ?? null}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<unknown>
        isVisible={isOpen}
        title={frame.label}
        options={options}
        value={field.value ?? null}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

/** For two to four short options. */
export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame errorMessage={fieldState.error?.message} {...frame}>
      <SegmentedControl<unknown>
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

type SwitchFieldProps<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: SwitchFieldProps<Values, Output>): ReactElement {
  const {field} = useController({control, name});
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}
