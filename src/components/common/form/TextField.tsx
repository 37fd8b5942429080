import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {IconButton} from '../IconButton';
import {Input, type InputProps} from '../Input';
import {FieldFrame, type FieldProps} from './FieldFrame';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'hasError' | 'ref'>;

/** With `secureTextEntry` it gets a button that reveals the text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isFlexible,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message} isFlexible={isFlexible}>
      <Input
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'visibility-off' : 'visibility'}
              label={isRevealed ? 'Hide text' : 'Show text'}
              color="secondary"
              isPlain
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
    </FieldFrame>
  );
}
