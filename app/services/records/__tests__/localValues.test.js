import { createLocalValues } from '../localValues';

test('changes that pile up behind a write are stored once, as the latest', async () => {
  let finishFirst;
  const saveLocalValue = jest.fn().mockReturnValueOnce(new Promise((done) => (finishFirst = done)));
  const values = createLocalValues({ saveLocalValue }, {});
  values.set('draft', '7');
  await new Promise((resume) => setTimeout(resume));

  const later = ['76', '765', '7654'].map((text) => values.set('draft', text));
  finishFirst();
  await Promise.all(later);
  expect(saveLocalValue.mock.calls.map(([, text]) => text)).toEqual(['7', '7654']);
});
