import { TamaguiProvider } from '@tamagui/core';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import config from '../../../../tamagui.config';
import { switchLanguage } from '../../../i18n';
import { DateField } from '../DateField';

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
