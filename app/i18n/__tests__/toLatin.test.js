import { toLatin } from '../toLatin';

test('a region can be read without Cyrillic', () => {
  expect(toLatin('Челябинская область')).toBe('Chelyabinskaya oblast');
});
