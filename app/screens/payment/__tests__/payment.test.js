import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { sharedPdfs } from '../../../testing/printingMock';
import { renderApp } from '../../../testing/renderApp';
import { serverWriting } from '../../../testing/serverWriting';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-10' };
const fields = { series: '77', number: '2600000001', region: '77', monthsPaid: 1 };
const records = [
  { kind: 'document', id: 'patent-1', body: { type: 'patent', issueDate: '2027-01-31', fields } },
];
const about = {
  patentDocumentId: 'patent-1',
  patentNumber: '77 2600000001',
  patentIssueDate: '2027-01-31',
  region: '77',
};
const choice = { months: 1, amountMinor: 1_000_000, coversUntil: '2027-03-30' };
const offer = {
  ...about,
  rate: { year: 2027, monthlyKopecks: 1_000_000, isCurrent: true },
  choices: [choice],
};
const pending = {
  id: 'one',
  ...about,
  ...choice,
  state: 'pending',
  createdAt: '2027-02-20T09:00:00.000Z',
  providerRef: 'ref',
  paymentUrl: 'https://pay.example/one',
};
const paid = { ...pending, state: 'paid', paidAt: pending.createdAt, paymentUrl: null };

const HIDDEN = { includeHiddenElements: true };

async function press(testId) {
  const button = await screen.findByTestId(testId);
  await act(async () => void fireEvent.press(button));
}

test('a double tap confirms once, the page opens in a web view, and only the server closes it as paid', async () => {
  let status = pending;
  const confirmed = jest.fn(() => server.write('patentPayment', pending));
  const server = serverWriting({
    '/payments/offer': () => offer,
    '/payments': confirmed,
    '/payments/one': () => server.write('patentPayment', status),
  });
  await renderApp({ profile, records, adapter: server.adapter, now: '2027-02-20T12:00:00' });
  await press('quick-pay');
  const button = await screen.findByTestId('payment-confirm');
  fireEvent.press(button);
  fireEvent.press(button);
  expect((await screen.findByTestId('payment-page')).props.source).toEqual({ uri: pending.paymentUrl });
  expect(confirmed.mock.calls).toEqual([[{ patentNumber: about.patentNumber, region: '77', ...choice }]]);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const follow = (url) => screen.getByTestId('payment-page').props.onShouldStartLoadWithRequest({ url });
  await act(async () => {
    const links = ['https://bank.example/confirm', 'bankapp://pay/1', 'file:///data/store.db'];
    expect(links.map(follow)).toEqual([true, false, false]);
  });
  expect(openURL.mock.calls).toEqual([['bankapp://pay/1']]);
  const killed = screen.getByTestId('payment-page');
  fireEvent(killed, 'renderProcessGone');
  expect(screen.getByTestId('payment-page') === killed).toBe(false);

  await press('payment-page-close');
  await screen.findByTestId('payment-pending');
  await press('payment-open-page');
  status = paid;
  await screen.findByTestId('payment-paid');
  expect(screen.getByTestId('payment-now-through')).toHaveTextContent('Paid through 30 March 2027');
});

test("no amount is offered from the server's copy while this phone's patent has not reached it", async () => {
  const server = serverWriting({ '/payments/offer': () => offer });
  const adapter = (request) =>
    request.url === '/sync' ? Promise.reject(new Error('lost')) : server.adapter(request);
  await renderApp({ profile, records, adapter, now: '2027-02-20T12:00:00' });
  await press('quick-pay');
  expect(await screen.findByTestId('payment-unavailable')).toHaveTextContent(
    /Paying in the app needs a network/,
  );
  expect(screen.queryByTestId('payment-confirm')).toBeNull();
});

test('recording a payment next to one made in the app asks whether it is the same', async () => {
  const server = serverWriting({ '/payments/offer': () => offer });
  server.write('patentPayment', paid);
  await renderApp({ profile, records, adapter: server.adapter, now: '2027-02-21T12:00:00' });
  await press('quick-pay');
  await screen.findByTestId('payment-row-paid');
  await press('payment-elsewhere');
  await screen.findByText('Months: 2 + 1 = 3, through 29 April 2027');
  await press('elsewhere-typed-false');
  await press('elsewhere-save');
  await screen.findByText('Is it this payment?');
  await press('confirm-yes');
  await screen.findByTestId('payment-row-entered');
  expect(screen.getByTestId('months-total')).toHaveTextContent('3 of 12');

  await press('payment-row-entered');
  await press('payment-delete');
  await press('confirm-yes');
  await screen.findByText('2 of 12');
});

test('offline, paying in the app says that it needs a network', async () => {
  await renderApp({ profile, records, now: '2027-02-20T12:00:00' });
  await press('quick-pay');
  expect(await screen.findByText(/^Paying in the app needs a network/)).toBeTruthy();
});

test('after a lapse nothing is offered, and a late payment is kept but extends nothing', async () => {
  await renderApp({ profile, records, now: '2027-03-05T12:00:00' });
  await press('quick-pay');
  await screen.findByTestId('step-lapsed');
  expect(screen.queryByTestId('payment-ways')).toBeNull();
  await press('payment-elsewhere');
  await press('elsewhere-typed-false');
  await press('elsewhere-save');
  await screen.findByTestId('payment-row-entered');
  expect(screen.getByText('The patent may have ended')).toBeTruthy();
  expect(screen.getByTestId('next-step', HIDDEN)).toHaveTextContent(/6 days overdue/);
});

test('a payment made elsewhere that was half entered comes back after a restart, until it is saved', async () => {
  await renderApp({ profile, records, now: '2027-02-20T12:00:00' });
  for (const testId of ['quick-pay', 'payment-elsewhere', 'months-more', 'elsewhere-typed-false'])
    await press(testId);
  await screen.findByText(/1 \+ 2 = 3/);
  screen.unmount();

  const { localValues } = (await renderApp()).services.session.get().account;
  for (const testId of ['quick-pay', 'payment-elsewhere']) await press(testId);
  await screen.findByTestId('elsewhere-draft');
  await press('elsewhere-save');
  await screen.findByTestId('payment-row-entered');
  expect(screen.getByTestId('months-total')).toHaveTextContent('3 of 12');
  expect(localValues.get('paymentDraft')).toBeUndefined();
});

test('a draft of an earlier day does not lend its date to a late payment', async () => {
  await renderApp({ profile, records, now: '2027-02-20T12:00:00' });
  for (const testId of ['quick-pay', 'payment-elsewhere', 'months-more']) await press(testId);
  screen.unmount();

  await renderApp({ now: '2027-03-05T12:00:00' });
  for (const testId of ['quick-pay', 'payment-elsewhere']) await press(testId);
  expect(await screen.findByTestId('elsewhere-paidOn')).toHaveDisplayValue('05.03.2027');
});

test('the Path and the stay calculator warn of a late payment beside the day that rests on it', async () => {
  const server = serverWriting({});
  server.write('patentPayment', { ...paid, paidAt: '2027-03-04T09:00:00.000Z' });
  await renderApp({ profile, records, adapter: server.adapter, now: '2027-03-05T12:00:00' });
  await press('tab-Path');
  await press('step-patent');
  await screen.findByTestId('payment-late');
  await press('header-back');
  await press('tab-More');
  await press('row-Stay');
  await screen.findByTestId('stay-last-day');
  expect(screen.getByTestId('payment-late')).toBeTruthy();
});

test('a payment shows from its reply when the signal drops straight after Pay', async () => {
  const confirmed = jest.fn(() => server.write('patentPayment', pending));
  const server = serverWriting({ '/payments/offer': () => offer, '/payments': confirmed });
  const adapter = (request) =>
    confirmed.mock.calls.length > 0 ? Promise.reject(new Error('lost')) : server.adapter(request);
  await renderApp({ profile, records, adapter, now: '2027-02-20T12:00:00' });
  for (const testId of ['quick-pay', 'payment-confirm', 'payment-page-close']) await press(testId);
  expect(await screen.findByTestId('payment-pending')).toBeOnTheScreen();
});

async function openPaymentPage(routes) {
  const choices = [choice, { months: 2, amountMinor: 2_000_000, coversUntil: '2027-04-29' }];
  const server = serverWriting({
    '/payments/offer': () => ({ ...offer, choices }),
    '/payments': (terms) => server.write('patentPayment', { ...pending, ...terms }),
    ...routes?.(() => server),
  });
  await renderApp({ profile, records, adapter: server.adapter, now: '2027-02-20T12:00:00' });
  await press('quick-pay');
  await screen.findByTestId('payment-confirm');
  for (const testId of ['months-more', 'payment-confirm']) await press(testId);
}

test('"Try again" keeps the months of the failed payment', async () => {
  await openPaymentPage((server) => ({
    '/payments/one': () =>
      server().write('patentPayment', { ...paid, state: 'failed', paidAt: null, months: 2 }),
  }));
  await screen.findByTestId('payment-failed');
  await press('payment-back');
  expect(await screen.findByTestId('payment-confirm')).toHaveTextContent(/20\s000/);
});

test("an intent link opens the bank's app or else its page, and an untrusted page is offered to the browser", async () => {
  await openPaymentPage();
  const { props } = await screen.findByTestId('payment-page');
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  const url =
    'intent://pay/1#Intent;scheme=bankapp;S.browser_fallback_url=https%3A%2F%2Fbank.example%2F1;end';
  await act(async () => expect(props.onShouldStartLoadWithRequest({ url })).toBe(false));
  expect(openURL.mock.calls).toEqual([['bankapp://pay/1'], ['https://bank.example/1']]);

  const reasonFor = (...error) => props.renderError(...error).props.children.props.testID;
  expect(reasonFor(undefined, 3, 'SSL error: The certificate authority is not trusted')).toBe(
    'payment-pageUntrusted',
  );
  expect(reasonFor('NSURLErrorDomain', -1202, 'Сертификат недействителен')).toBe('payment-pageUntrusted');
  expect(reasonFor(undefined, -2, 'net::ERR_NAME_NOT_RESOLVED')).toBe('payment-pageFailed');
  fireEvent(screen.getByTestId('payment-page'), 'loadSubResourceError');
  await press('payment-page-browser');
  expect(openURL).toHaveBeenLastCalledWith(pending.paymentUrl);
});

test("a scanned slip lends its OKTMO and INN but never its account or its sum, and the PDF has the Treasury's", async () => {
  const account = '40817810000000000001';
  const scanned = {
    oktmo: '45000000',
    payerInn: '500100732259',
    amountMinor: 1_000_000,
    scannedOn: '2027-02-01',
  };
  const papers = [
    { kind: 'paymentSlip', id: 'slip', body: { ...scanned, payee: { PersonalAcc: account } } },
    {
      kind: 'document',
      id: 'passport-1',
      body: { type: 'passport', fields: { surnameCyrillic: 'МИСОЛОВ' } },
    },
  ];
  await renderApp({ profile, records: [...records, ...papers], now: '2027-02-20T12:00:00' });
  for (const testId of ['quick-pay', 'payment-slip']) await press(testId);
  expect(await screen.findByTestId('slip-oktmo')).toHaveDisplayValue('45000000');
  expect(screen.getByTestId('slip-monthlySum')).toHaveDisplayValue('');
  fireEvent.changeText(screen.getByTestId('slip-monthlySum'), '11000');
  await press('slip-save');
  await screen.findByTestId('slip-screen');
  expect(screen.getByTestId('slip-otherPayee')).toBeOnTheScreen();

  await press('slip-pdf');
  if (Platform.OS === 'android') await press('confirm-app');
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));
  expect(sharedPdfs[0].html).toMatch(/<svg[^]*03100643000000018500[^]*45000000[^]*500100732259/);
  expect(sharedPdfs[0].html).not.toContain(account);

  await press('header-back');
  await press('receipt-request-unpaid');
  await waitFor(() => expect(screen.queryByTestId('receipt-request')).toBeNull());
  expect(screen.getByTestId('months-total')).toHaveTextContent('1 of 12');
});
