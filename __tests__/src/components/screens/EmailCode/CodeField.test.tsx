import {fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';

import {CodeField} from 'src/components/screens/EmailCode/components/CodeField';

function CodeForm() {
  const {control} = useForm({defaultValues: {code: ''}});
  return <CodeField control={control} name="code" label="Code" />;
}

it.each([
  {text: ' 123 456\n', expected: '123456'},
  {text: '1234567', expected: '123456'},
])('keeps the first six digits of $text', ({text, expected}) => {
  render(<CodeForm />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue(expected);
});
