import { addDays, addMonths, moscowDay } from '../../../domain/calendar/index.js';
import { documentFromValues } from '../../../domain/documents/index.js';
import { formatDay } from '../../../app/i18n/formats.js';
import common from '../../../languages/en/screens/common.json' with { type: 'json' };

export const TODAY = moscowDay(Date.now());

const paper = (type, values) => ({
  kind: 'document',
  id: `${type}-1`,
  body: documentFromValues(type, values),
});

/** A worker in Moscow, whose passport lacks its date of issue. */
export const patentHolder = ({ issueDate = addMonths(addDays(TODAY, 10), -2), monthsPaid = 2 } = {}) => ({
  issueDate,
  profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: addDays(issueDate, -20) },
  records: [
    paper('patent', { series: '77', number: '2600000001', region: '77', issueDate, monthsPaid }),
    paper('passport', { number: 'FA0000001', surnameCyrillic: 'МИСОЛОВ', birthDate: '1994-04-12' }),
  ],
});

/** A day as the English screens write it. */
export const inWords = (day) =>
  formatDay(day, (key, parts) =>
    parts ? `${parts.day} ${parts.month} ${parts.year}` : common.months[key.split('.').pop()],
  );

export async function openFromMore(site, worker, route, options) {
  const page = await site.openPage(options);
  await site.signIn(page, worker);
  await page.getByTestId('tab-More').click();
  await page.getByTestId(`row-${route}`).click();
  return page;
}
