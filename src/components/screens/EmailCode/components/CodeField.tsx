import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';

import {SIGN_IN_CODE_LENGTH} from 'domain/accounts/schemas';
import {FieldFrame, Row, Text, type FieldProps} from 'src/components/common';
import {createThemedStyles, RADII, useTheme} from 'src/theme';

/** A cell for each digit, under one invisible input that takes typing, pasting and autofill. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const code: string = field.value;
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                fieldState.invalid && styles.invalid,
              ]}>
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={code}
          // `maxLength` would cut a pasted code that has spaces in it.
          onChangeText={text => field.onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          keyboardType="number-pad"
          keyboardAppearance={theme.mode}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({colors, text}) => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  active: {borderWidth: 2, borderColor: text.accent},
  invalid: {borderColor: text.fault},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: colors.card},
}));
