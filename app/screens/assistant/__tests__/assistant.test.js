import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { serverWriting } from '../../../testing/serverWriting';

test("an answer marks the worker's dates that had passed when it was given", async () => {
  const { adapter, write } = serverWriting({});
  const dates = [
    { source: 'step', subject: 'visaExtension', dueDate: '2027-03-05' },
    { source: 'document', subject: 'visa', dueDate: '2027-04-04' },
  ];
  const createdAt = '2027-03-08T09:00:00.000Z';
  write('chatMessage', {
    id: 'one',
    role: 'assistant',
    text: 'An article',
    order: 1,
    chips: [],
    dates,
    createdAt,
  });
  await renderApp({ profile: { status: 'visa', citizenship: 'IND' }, adapter, now: '2027-05-01T12:00:00' });
  fireEvent.press(await screen.findByTestId('quick-assistant'));
  expect(await screen.findByTestId('answer-figures')).toHaveTextContent(
    /Visa extension: 5 March 2027\s*3 days overdue\s*Visa ends: 4 April 2027$/,
  );
});
