import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {BottomSheet, DataBoundary, FieldFrame, Notice, OptionSheet, PickerInput} from 'src/components/common';
import {useTimezones} from 'src/hooks/useTimezones';

import type {TimezoneSuggestion} from '../useTimezoneSuggestion';
import {formatTimezone, toTimezoneOptions, type SiteFormHandle} from '../viewModel';

const LABEL = 'Time zone';

interface TimezoneFieldProps {
  form: SiteFormHandle;
  suggestion: TimezoneSuggestion;
}

export function TimezoneField({form, suggestion}: TimezoneFieldProps): ReactElement {
  const {alternativeTimezone, selectTimezone} = suggestion;
  const {field, fieldState} = useController({control: form.control, name: 'timezone'});
  const [isOpen, setIsOpen] = useState(false);
  const timezones = useTimezones(isOpen);
  const sheetProps = {isVisible: isOpen, title: LABEL, onClose: () => setIsOpen(false)};
  return (
    <>
      <FieldFrame label={LABEL} errorMessage={fieldState.error?.message}>
        <PickerInput
          label={LABEL}
          text={field.value === '' ? null : formatTimezone(field.value)}
          placeholder="Set from the position"
          hasError={fieldState.invalid}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        />
      </FieldFrame>
      {alternativeTimezone !== null && (
        <Notice
          icon="schedule"
          message={`This position is in ${formatTimezone(alternativeTimezone)}.`}
          action={{label: 'Use it', onPress: () => selectTimezone(alternativeTimezone)}}
        />
      )}
      {timezones.data ? (
        <OptionSheet
          {...sheetProps}
          options={toTimezoneOptions(timezones.data)}
          value={field.value}
          onSelect={selectTimezone}
        />
      ) : (
        <BottomSheet {...sheetProps}>
          <DataBoundary source={timezones}>{() => null}</DataBoundary>
        </BottomSheet>
      )}
    </>
  );
}
