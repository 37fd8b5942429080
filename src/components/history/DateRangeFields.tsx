import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';

import type {IsoDate} from 'domain/time';
import {DateTimeField} from 'src/components/common';

type DateValues = Record<'firstDate' | 'lastDate', IsoDate | null>;

interface DateRangeFieldsProps<Values extends DateValues, Output> {
  control: Control<Values, unknown, Output>;
  /** At the site. */
  today: IsoDate;
}

export function DateRangeFields<Values extends DateValues, Output>({
  control,
  today,
}: DateRangeFieldsProps<Values, Output>): ReactElement {
  const common = {control, mode: 'date', maximumDate: today} as const;
  return (
    <>
      <DateTimeField {...common} name={'firstDate' as FieldPath<Values>} label="First day" />
      <DateTimeField {...common} name={'lastDate' as FieldPath<Values>} label="Last day" />
    </>
  );
}
