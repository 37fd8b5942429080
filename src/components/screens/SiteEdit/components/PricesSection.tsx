import type {ReactElement} from 'react';
import {useFieldArray, useFormState, useWatch} from 'react-hook-form';

import {MAX_TARIFF_COUNT} from 'domain/sites/schemas';
import {getLocalDate} from 'domain/time';
import {
  Button,
  CollapsibleCard,
  DateTimeField,
  Divider,
  NumberField,
  Row,
  SectionLabel,
  Stack,
  TextField,
} from 'src/components/common';
import {useDevice} from 'src/device';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';

import {createTariffValues, summarisePrices, type SiteFormHandle} from '../viewModel';

export function PricesSection({form: {control}}: {form: SiteFormHandle}): ReactElement {
  const {clock} = useDevice();
  const utcOffsets = usePhoneUtcOffsets();
  const {errors} = useFormState({control});
  const {fields, append, remove} = useFieldArray({control, name: 'tariffs'});
  const [tariffs, enteredCurrency] = useWatch({control, name: ['tariffs', 'currency']});
  const currency = enteredCurrency.trim().toUpperCase();
  const priceUnit = `${currency} per kWh`;
  return (
    <CollapsibleCard
      title="Prices"
      summary={summarisePrices(tariffs, currency)}
      icon="payments"
      tone="accent"
      hasError={'tariffs' in errors || 'currency' in errors}>
      <TextField
        control={control}
        name="currency"
        label="Currency"
        hint="Three letters, such as EUR, GBP or USD."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
      {fields.map(({id}, index) => (
        <Stack key={id}>
          <Divider />
          <SectionLabel action={{label: 'Remove', onPress: () => remove(index)}}>
            {index === 0 ? 'Starting prices' : 'Price change'}
          </SectionLabel>
          <Row align="flex-start">
            <NumberField
              control={control}
              name={`tariffs.${index}.importPricePerKwh`}
              label="You buy at"
              hint={priceUnit}
              isFlexible
            />
            <NumberField
              control={control}
              name={`tariffs.${index}.exportPricePerKwh`}
              label="You sell at"
              hint={priceUnit}
              isFlexible
            />
          </Row>
          <DateTimeField control={control} name={`tariffs.${index}.effectiveFrom`} mode="date" label="From" />
        </Stack>
      ))}
      {fields.length < MAX_TARIFF_COUNT && (
        <Button
          label={fields.length === 0 ? 'Add prices' : 'Add a price change'}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append(createTariffValues(tariffs, getLocalDate(utcOffsets, clock.now())))}
        />
      )}
    </CollapsibleCard>
  );
}
