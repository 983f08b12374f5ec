import { TamaguiProvider } from '@tamagui/core';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import tamaguiConfig from '../../../../tamagui.config';
import '../../../i18n';
import { Notice, Text, TextField } from '..';
import { showFailure } from '../Flash';

const wrapper = ({ children }) => (
  <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
    {children}
  </TamaguiProvider>
);
const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("a field's error is said once, and takes the place of its hint", () => {
  const field = (error) => <TextField label="INN" hint="12 digits" error={error} />;
  render(field(), { wrapper });
  expect(screen.getByLabelText('INN')).toHaveProp('accessibilityHint', '12 digits');

  screen.rerender(field('Too short'));
  screen.rerender(field('Too short'));
  expect(said()).toEqual(['Too short']);
  expect(screen.getByLabelText('INN')).toHaveProp('accessibilityHint', 'Too short');
});

test('failures are said, and plain notices are not', () => {
  render(
    <>
      <Notice text="Advice" />
      <Notice tone="danger" title="Blurred" text="Hold still" />
    </>,
    { wrapper },
  );
  showFailure('Not saved');
  expect(said()).toEqual(['Blurred. Hold still', 'Not saved']);
});

test('a Russian title names its language, and grows less than body text', () => {
  render(
    <Text variant="title" lang="ru">
      Паспорт
    </Text>,
    { wrapper },
  );
  expect(screen.getByRole('heading').props).toMatchObject({
    accessibilityLanguage: 'ru',
    maxFontSizeMultiplier: 1.4,
  });
});
