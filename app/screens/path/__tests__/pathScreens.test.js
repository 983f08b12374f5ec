import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';

const NEWCOMER = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-11' };

const open = ({ today = '2027-01-14', records, ...profile } = {}) =>
  renderApp({ profile: { ...NEWCOMER, ...profile }, records, now: `${today}T12:00:00` });

const documentRecord = (type, body) => ({
  kind: 'document',
  id: `${type}-1`,
  body: { type, fields: {}, ...body },
});
const patent = (issueDate, monthsPaid) =>
  documentRecord('patent', {
    issueDate,
    fields: { series: '77', number: '2600000001', region: '77', monthsPaid },
  });

async function press(...testIDs) {
  for (const testID of testIDs) await userEvent.press(await screen.findByTestId(testID));
}
const see = async (testID, text) => within(await screen.findByTestId(testID)).findByText(text);
const idsLike = (pattern, root = screen) => root.getAllByTestId(pattern).map(({ props }) => props.testID);

describe('Home', () => {
  test('acceptance 1: a patent worker who entered three days ago is sent to register', async () => {
    await open();
    expect(await see('next-step', 'Registration')).toBeOnTheScreen();
    expect(within(screen.getByTestId('home-deadlines')).getAllByTestId(/^deadline-/)).toHaveLength(3);
    await press('tab-Path');
    expect(await see('step-registration', 'Due 20 January 2027')).toBeOnTheScreen();
    expect(await see('step-registration', /treaty: 25 January 2027/)).toBeOnTheScreen();
  });

  test('asks for the entry date, and leads to where it is typed', async () => {
    await open({ entryDate: null });
    expect(screen.getByText('Add your entry date to see deadlines')).toBeOnTheScreen();
    expect(screen.queryByTestId('next-step')).toBeNull();
    await press('question-entryDate-answer');
    expect(await screen.findByTestId('profile-entryDate')).toBeOnTheScreen();
  });

  test('leads with an expired document, and lists it once', async () => {
    await open({ records: [documentRecord('insurance', { expiryDate: '2027-01-13' })] });
    expect(await see('next-step', '1 day overdue')).toBeOnTheScreen();
    expect(screen.getAllByText('Insurance ends')).toHaveLength(1);
    expect(await see('home-readiness', 'Deal with what is overdue first.')).toBeOnTheScreen();
  });

  test('puts a payment that is due today above a step that is weeks away', async () => {
    const about = {
      entryDate: '2026-11-20',
      holdsPermit: true,
      disclaimerAcceptedAt: '2027-01-14T09:00:00Z',
    };
    await open({ ...about, records: [patent('2026-12-15', 1)] });
    expect(await see('home-stay', 'Until 14 January 2027')).toBeOnTheScreen();
    expect(await see('next-step', /^Pay today/)).toBeOnTheScreen();
    await press('next-step-open');
    expect(await screen.findByTestId('payment-screen')).toBeOnTheScreen();
  });

  test("asks a holder for the patent's dates, without which no payment is reminded", async () => {
    await open({ entryDate: '2026-11-20', holdsPermit: true });
    expect(await see('home-stay', 'Not known yet')).toBeOnTheScreen();
    await press('question-stayDates-patent-answer');
    expect(await screen.findByTestId('field-monthsPaid')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-13', 1],
    ['2027-01-01', 1],
    ['2027-01-11', 0],
    ['2026-05-01', 0],
  ])('questions a migration card of %s only if no trip began that day', async (entryDate, notices) => {
    const trip = { kind: 'trip', id: 'may', body: { entryDate: '2026-05-01', exitDate: '2026-05-20' } };
    await open({ records: [trip, documentRecord('migrationCard', { fields: { entryDate } })] });
    expect(screen.queryAllByTestId('question-otherEntry-migrationCard-1')).toHaveLength(notices);
  });

  test('asks about a term that ended before the app, and "no" makes it overdue', async () => {
    const about = {
      entryDate: '2026-05-20',
      holdsPermit: true,
      disclaimerAcceptedAt: '2027-01-14T09:00:00Z',
    };
    await open({ ...about, records: [patent('2026-06-15', 8)] });
    expect(screen.queryByText(/overdue/)).toBeNull();
    await press('question-stepDone-employmentNotice-no');
    expect(await see('next-step', '153 days overdue')).toBeOnTheScreen();
  });

  test('leads from "Registration ends" to how it is extended, and on to an empty renewal', async () => {
    await open({ records: [documentRecord('registration', { expiryDate: '2027-01-18' })] });
    await press('next-step-open');
    expect(await see('step-extension', /lasts until 18 January 2027/)).toBeOnTheScreen();
    await press('step-add-new');
    expect(await screen.findByTestId('field-expiryDate')).toHaveDisplayValue('');
  });
});

describe('something changed', () => {
  test('a move says what follows, sets its deadline, and can be taken back', async () => {
    await open();
    await press('home-changes', 'change-moved', 'change-toHotel');
    expect(await see('change-follows', '15 January 2027')).toBeOnTheScreen();
    await press('change-save');
    expect(await see('next-step', 'Registration at the new address')).toBeOnTheScreen();
    await press('home-changes', 'change-undo-moved', 'confirm-yes');
    await waitFor(() => expect(screen.queryByTestId('changes-reported')).toBeNull());
  });

  test('a lost paper must be named', async () => {
    await open();
    await press('home-changes', 'change-lostPaper', 'change-save');
    expect(await see('change-form', 'Choose one.')).toBeOnTheScreen();
    await press('change-subject-migrationCard', 'change-save');
    expect(await see('next-step', 'A duplicate migration card')).toBeOnTheScreen();
  });
});

describe('Path', () => {
  test.each([
    ['patent', 'TJK', ['registration', 'medical', 'fingerprinting', 'exam', 'patent'], 'employmentNotice'],
    ['visa', 'IND', ['registration', 'medical', 'fingerprinting', 'workPermit'], 'examCertificate'],
    ['eaeu', 'KGZ', ['registration', 'contract'], 'medical'],
  ])(
    'lists the steps of status %s in order, and the further duties apart',
    async (status, citizenship, kinds, duty) => {
      await open({ status, citizenship });
      await press('tab-Path');
      expect(idsLike(/^step-/, within(await screen.findByTestId('path-steps')))).toEqual(
        kinds.map((kind) => `step-${kind}`),
      );
      expect(within(screen.getByTestId('also-required')).getByTestId(`step-${duty}`)).toBeOnTheScreen();
    },
  );

  test('leads with the treaty day when holidays make it the earlier', async () => {
    await open({ entryDate: '2027-01-03', today: '2027-01-06' });
    expect(await see('next-step', 'File by 17 January 2027')).toBeOnTheScreen();
    expect(await see('next-step', /19 January 2027/)).toBeOnTheScreen();
  });

  test('says that a day past the known calendar is an estimate', async () => {
    await open({ entryDate: '2029-03-01', today: '2029-03-02' });
    expect(await see('next-step', /An estimate/)).toBeOnTheScreen();
  });
});

describe('a step', () => {
  test('is started, done and undone', async () => {
    await open();
    await press('next-step-open', 'step-start');
    expect(await see('step-summary', 'In progress')).toBeOnTheScreen();
    await press('legal-basis');
    expect(await screen.findByText(/109-ФЗ/)).toBeOnTheScreen();
    await press('step-done');
    expect(await see('step-summary', 'Done')).toBeOnTheScreen();
    await press('step-undo');
    expect(await see('step-summary', 'To do')).toBeOnTheScreen();
  });

  test('settled by a saved document offers the document, not an undo', async () => {
    await open({ records: [patent('2027-01-13', 2)] });
    await press('tab-Path', 'step-patent');
    expect(await screen.findByTestId('step-document')).toBeOnTheScreen();
    expect(screen.queryByTestId('step-undo')).toBeNull();
  });

  test('for the medical exam has clinics, days left and what is missing', async () => {
    await open();
    await press('tab-Path', 'step-medical');
    expect(await see('step-summary', 'in 26 days')).toBeOnTheScreen();
    expect(await see('places', /Сахарово/)).toBeOnTheScreen();
    expect(await see('places', /Source date: 2021/)).toBeOnTheScreen();
    const total = screen.getAllByTestId(/^check-/).length;
    await press('check-passport');
    expect(await screen.findByText(`Still missing: ${total - 1} of ${total}`)).toBeOnTheScreen();
    expect(screen.getByTestId('check-passport')).toBeChecked();
  });

  test.each([
    ['01', /We have no clinic list for this region/],
    [null, 'Choose region'],
  ])('for the medical exam says why region %s shows no clinics', async (region, text) => {
    await open({ region });
    await press('tab-Path', 'step-medical');
    expect(await see('places', text)).toBeOnTheScreen();
  });

  test('for a lapsed patent asks about payment elsewhere, and can not be ticked away', async () => {
    await open({ entryDate: '2026-10-20', records: [patent('2026-11-10', 2)] });
    await press('next-step-open');
    expect(await see('step-summary', 'Last valid day: 9 January 2027')).toBeOnTheScreen();
    expect(await see('step-lapsed', 'Did you pay somewhere else?')).toBeOnTheScreen();
    expect(await see('step-lapsed', /Get help .* before you pay/)).toBeOnTheScreen();
    expect(screen.queryByTestId('step-done')).toBeNull();
  });

  test('for a patent past its twelve months does not suggest paying', async () => {
    await open({ entryDate: '2025-12-01', records: [patent('2025-12-20', 12)] });
    await press('tab-Path', 'step-patent');
    expect(await see('step-lapsed', 'This document has ended')).toBeOnTheScreen();
  });
});
