import {useState, type ReactElement} from 'react';

import {BottomSheet, Button} from 'src/components/common';
import type {DateTimePickerProps} from 'src/device/views';
import {RADII, SPACING, useTheme} from 'src/theme';

/** The browser's own date or time input, in the app's sheet. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {colors, text, mode: colorScheme} = useTheme();
  const [selection, setSelection] = useState({value, isValid: true});
  const title = mode === 'date' ? 'Choose a date' : 'Choose a time';
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Done" isDisabled={!selection.isValid} onPress={() => onConfirm(selection.value)} />
      }>
      <input
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        required
        value={selection.value}
        min={minimumDate}
        max={maximumDate}
        onChange={({target}) => setSelection({value: target.value, isValid: target.validity.valid})}
        style={{
          padding: SPACING.xl,
          border: 0,
          borderRadius: RADII.card,
          background: colors.muted,
          color: text.primary,
          colorScheme,
          font: '28px Poppins-SemiBold',
        }}
      />
    </BottomSheet>
  );
}
