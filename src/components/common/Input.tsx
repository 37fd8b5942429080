import {useContext, useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {
  createThemedStyles,
  FONTS,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
  type IconName,
} from 'src/theme';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {FocusedInputContext} from './InputScrollView';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

export interface InputProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  icon?: IconName;
  unit?: string;
  /** A plain IconButton at the end of the input. */
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  unit,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const focusedInputRef = useContext(FocusedInputContext);
  useEffect(() => {
    if (!isFocused || focusedInputRef === null) {
      return undefined;
    }
    const frame = frameRef.current;
    focusedInputRef.current = frame;
    return () => {
      if (focusedInputRef.current === frame) {
        focusedInputRef.current = null;
      }
    };
  }, [isFocused, focusedInputRef]);

  return (
    <View
      ref={frameRef}
      style={[
        styles.frame,
        props.multiline && styles.multilineFrame,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {icon && <Icon name={icon} size={20} color="secondary" />}
      <TextInput
        aria-label={label}
        accessibilityHint={unit}
        placeholderTextColor={theme.text.tertiary}
        cursorColor={theme.text.accent}
        keyboardAppearance={theme.mode}
        maxFontSizeMultiplier={2}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multilineInput, style]}
        {...props}
      />
      {unit ? <Text color="secondary">{unit}</Text> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <Input
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="cancel"
            label="Clear search"
            color="secondary"
            isPlain
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

interface PickerInputProps {
  label: string;
  /** Null shows the placeholder. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerInput({
  label,
  text,
  placeholder = 'Choose',
  icon = 'expand-more',
  hasError,
  onPress,
}: PickerInputProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      onPress={() => onPress()}
      style={[styles.frame, hasError && styles.invalid]}>
      <Text
        variant="bodyLarge"
        color={text === null ? 'tertiary' : 'primary'}
        numberOfLines={1}
        style={styles.pickerText}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} color="secondary" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors, text}) => ({
  frame: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  multilineFrame: {borderRadius: RADII.card},
  focused: {borderColor: text.accent},
  invalid: {borderColor: text.fault},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    color: text.primary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: 'top'},
  trailing: {marginRight: -SPACING.md},
  pickerText: {flex: 1},
}));
