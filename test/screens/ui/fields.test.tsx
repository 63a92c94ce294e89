import { render, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { object, string } from 'yup';

import { DateTimeField } from '@/src/components/ui/DateTimeField';
import { FormField } from '@/src/components/ui/FormField';
import { SelectField } from '@/src/components/ui/SelectField';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { TextField } from '@/src/components/ui/TextField';

function ControlledField({ Field, initialValue = '', ...fieldProps }) {
  const [value, setValue] = useState(initialValue);
  return <Field {...fieldProps} value={value} onChange={setValue} />;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('TextField', () => {
  test('announces its error', () => {
    render(<TextField label="Email" errorMessage="Enter your email." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter your email.',
    );
  });

  test('masks a password', () => {
    render(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test('reveals a password on request', async () => {
    render(<TextField label="Password" isPassword />);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormField', () => {
  test('shows the validation error after the field loses focus', async () => {
    const schema = object({ email: string().email('Check your email.') });
    render(
      <Formik initialValues={{ email: '' }} validationSchema={schema} onSubmit={jest.fn()}>
        <FormField name="email" label="Email" />
      </Formik>,
    );

    await userEvent.type(screen.getByLabelText('Email'), 'lerato');

    expect(await screen.findByRole('alert')).toHaveTextContent('Check your email.');
  });

  test('hides the error of an untouched field', () => {
    render(
      <Formik
        initialValues={{ email: '' }}
        initialErrors={{ email: 'Check your email.' }}
        onSubmit={jest.fn()}
      >
        <FormField name="email" label="Email" />
      </Formik>,
    );

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('DateTimeField', () => {
  test.each([
    ['1030', '10:30'],
    ['730', '07:30'],
    ['10:30', '10:30'],
    ['103055', '10:30'],
  ])('shows the typed time %j as %j', async (typedText, expectedText) => {
    render(<ControlledField Field={DateTimeField} mode="time" label="Cut-off" />);

    await userEvent.type(screen.getByLabelText('Cut-off'), typedText);

    expect(screen.getByLabelText('Cut-off')).toHaveDisplayValue(expectedText);
  });

  test('reports a date picked in the next month', async () => {
    const onChange = jest.fn();
    render(<DateTimeField mode="date" label="From" value="2027-01-31" onChange={onChange} />);
    await pressButton('From');
    await pressButton('Next month');

    await pressButton('28 February 2027');

    expect(onChange).toHaveBeenCalledWith('2027-02-28');
  });

  test('disables only the dates before minDate', async () => {
    render(<ControlledField Field={DateTimeField} mode="date" label="From" minDate="2027-02-16" />);

    await pressButton('From');

    expect(screen.getByLabelText('15 February 2027')).toBeDisabled();
    expect(screen.getByLabelText('16 February 2027')).toBeEnabled();
  });
});

test('SelectField replaces its sheet with the chosen option', async () => {
  const options = [
    { value: 'absa', label: 'Absa' },
    { value: 'capitec', label: 'Capitec' },
  ];
  render(<ControlledField Field={SelectField} label="Bank" options={options} />);
  await pressButton('Bank');

  await userEvent.press(screen.getByRole('radio', { name: 'Capitec' }));

  expect(screen.getByLabelText('Bank')).toHaveAccessibilityValue({ text: 'Capitec' });
  expect(screen.queryByText('Absa')).toBeNull();
});

test('SwitchRow toggles when its row is pressed', async () => {
  render(<ControlledField Field={SwitchRow} title="Entry by card" initialValue={false} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Entry by card' }));

  expect(screen.getByRole('switch')).toBeChecked();
});
