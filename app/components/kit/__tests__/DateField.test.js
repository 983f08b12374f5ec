import { TamaguiProvider } from '@tamagui/core';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import config from '../../../../tamagui.config';
import { switchLanguage } from '../../../i18n';
import { DateField } from '../DateField';
import { TextField } from '../TextField';

test("the phone's date picker gives the local day that was picked, even just after midnight", async () => {
  await switchLanguage('en');
  const onChange = jest.fn();
  const field = () => (
    <TamaguiProvider config={config} defaultTheme="light">
      <DateField label="Entry" value="2027-01-06" onChange={onChange} />
    </TamaguiProvider>
  );
  render(field());
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('06.01.2027');

  await userEvent.press(screen.getByLabelText('Pick a date'));
  const picker = () => screen.UNSAFE_getByType('DateTimePicker');
  const opened = picker().props;
  screen.rerender(field());
  // Android's calendar jumps back to its first day whenever a prop changes.
  if (Platform.OS === 'android') expect(picker().props).toEqual(opened);
  fireEvent(picker(), 'valueChange', {}, new Date(2027, 2, 1, 0, 5));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

function Typed({ Field, ...field }) {
  const [value, onChange] = useState('');
  return (
    <TamaguiProvider config={config} defaultTheme="light">
      <Field label="Typed" {...{ value, onChange }} {...field} />
    </TamaguiProvider>
  );
}

test('a year of two digits is shown in full as soon as it is typed', async () => {
  await switchLanguage('en');
  render(<Typed Field={DateField} />);
  fireEvent.changeText(screen.getByLabelText('Typed'), '01.03.27');
  expect(screen.getByText('01.03.2027')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Typed'), 'blur');
  expect(screen.getByLabelText('Typed')).toHaveDisplayValue('01.03.2027');
});

test('a space after a password is named, beside an error too', async () => {
  await switchLanguage('en');
  render(<Typed Field={TextField} secret error="Wrong." />);
  fireEvent.changeText(screen.getByLabelText('Typed'), 'a long password ');
  expect(screen.getByText(/^Wrong\. There is a space/)).toBeOnTheScreen();
});
