import { masked } from '../masks';

const SNILS = ['###-###-### ##'];
const PHONES = ['+7 ### ###-##-##', '8 ### ###-##-##'];

test('digits are grouped as they come', () => {
  expect(['', '112', '1122', '११२२३३४४५९५'].map((text) => masked(text, SNILS))).toEqual([
    '',
    '112',
    '112-2',
    '112-233-445 95',
  ]);
  expect(['+79161234567', '8916123'].map((text) => masked(text, PHONES))).toEqual([
    '+7 916 123-45-67',
    '8 916 123',
  ]);
});

test('what does not fit a mask is neither cut nor added to', () => {
  for (const text of ['112233445951', 'СНИЛС 112']) expect(masked(text, SNILS)).toBe(text);
  for (const text of ['+998901234567', '9161234567', '+']) expect(masked(text, PHONES)).toBe(text);
});
