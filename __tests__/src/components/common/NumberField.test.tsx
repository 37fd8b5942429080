import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';

import {NumberField} from 'src/components/common';

function renderField() {
  let form;
  function Form() {
    form = useForm({defaultValues: {capacityKw: 10}});
    return <NumberField control={form.control} name="capacityKw" label="Capacity" unit="kW" />;
  }
  render(<Form />);
  return {form, input: screen.getByLabelText('Capacity')};
}

it('keeps a decimal comma on screen and stores the number', () => {
  const {form, input} = renderField();
  fireEvent.changeText(input, '4,50');
  expect([input.props.value, form.getValues('capacityKw')]).toEqual(['4,50', 4.5]);
});

it('shows how the text was read once the field is left', () => {
  const {input} = renderField();
  fireEvent.changeText(input, '1,500');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('1.5');
});

it('keeps text that is not a number, so that it can be corrected', () => {
  const {form, input} = renderField();
  fireEvent.changeText(input, '1.2.3');
  fireEvent(input, 'blur');
  expect([input.props.value, form.getValues('capacityKw')]).toEqual(['1.2.3', NaN]);
});

it('follows a value that the form sets', () => {
  const {form, input} = renderField();
  fireEvent.changeText(input, '4,5');
  act(() => form.setValue('capacityKw', 7));
  expect(input).toHaveDisplayValue('7');
});
