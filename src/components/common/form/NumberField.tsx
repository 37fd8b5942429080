import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Platform, type KeyboardTypeOptions} from 'react-native';

import {parseDecimalInput} from 'src/utils/decimalInput';

import {Input} from '../Input';
import {FieldFrame, type FieldProps} from './FieldFrame';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD: KeyboardTypeOptions = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  unit?: string;
  placeholder?: string;
  isInteger?: boolean;
  allowsNegative?: boolean;
}

/** The form's value is a number, null while the field is empty, or NaN while its text is not a number. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isFlexible,
  isInteger,
  allowsNegative,
  ...inputProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const value: number | null = field.value ?? null;
  // The typed text, such as "1,", is shown for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseDecimalInput(typedText), value) ? typedText : String(value ?? '');
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';
  const errorMessage =
    fieldState.error && (Number.isNaN(value) ? 'Enter a number.' : fieldState.error.message);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isFlexible={isFlexible}>
      <Input
        ref={field.ref}
        label={label}
        value={text}
        keyboardType={allowsNegative ? SIGNED_KEYBOARD : unsignedKeyboard}
        hasError={fieldState.invalid}
        onChangeText={nextText => {
          setTypedText(nextText);
          field.onChange(parseDecimalInput(nextText));
        }}
        onBlur={() => {
          // Shows how the text was read: "1,500" becomes "1.5".
          if (!Number.isNaN(value)) {
            setTypedText('');
          }
          field.onBlur();
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
