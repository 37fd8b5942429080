import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';

import {DataBoundary, FieldFrame, Notice, OptionSheet, PickerInput} from 'src/components/common';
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
  return (
    <>
      <FieldFrame label={LABEL} errorMessage={fieldState.error?.message}>
        <PickerInput
          label={LABEL}
          text={field.value === '' ? null : formatTimezone(field.value)}
          placeholder="Set from the position"
          hasError={fieldState.invalid}
          onPress={() => setIsOpen(true)}
        />
      </FieldFrame>
      {alternativeTimezone !== null && (
        <Notice
          icon="schedule"
          message={`This position is in ${formatTimezone(alternativeTimezone)}.`}
          action={{label: 'Use it', onPress: () => selectTimezone(alternativeTimezone)}}
        />
      )}
      <OptionSheet
        isVisible={isOpen}
        title={LABEL}
        options={toTimezoneOptions(timezones.data ?? [])}
        value={field.value}
        placeholder={<DataBoundary source={timezones}>{() => null}</DataBoundary>}
        onSelect={selectTimezone}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
