import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {formatIsoDate, formatTime} from 'domain/format/dates';
import {getLocalDate} from 'domain/time';
import {useDevice} from 'src/device';
import type {DateTimePickerProps} from 'src/device/views';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';

import {PickerInput} from '../Input';
import {FieldFrame, type FieldProps} from './FieldFrame';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** The form's value is `YYYY-MM-DD` or `HH:mm`, by `mode`, or null while nothing is chosen. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  ...frame
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const {clock, views} = useDevice();
  const utcOffsets = usePhoneUtcOffsets();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value || null;
  const isDate = mode === 'date';
  return (
    <FieldFrame errorMessage={fieldState.error?.message} {...frame}>
      <PickerInput
        label={frame.label}
        text={value !== null && isDate ? formatIsoDate(value) : value}
        icon={isDate ? 'event' : 'schedule'}
        hasError={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <views.DateTimePicker
          mode={mode}
          value={value ?? (isDate ? getLocalDate : formatTime)(utcOffsets, clock.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={nextValue => {
            setIsOpen(false);
            field.onChange(nextValue);
          }}
        />
      )}
    </FieldFrame>
  );
}
