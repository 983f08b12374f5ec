import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { suggestedRows } from '../../../domain/intake/suggestedRows.js';
import { Card, PillButton, Text } from '../../components/kit';
import { useIntake } from '../../hooks/intake/useIntake';
import { useSheets } from '../../hooks/intake/useSheets';
import { usePages } from '../../hooks/pages/usePages';
import { ValueRows } from '../../templates/review/ValueRows';
import { useLiveValues } from '../../templates/useLiveValues';

function Offer({ type, sheets, isAllRead, form, guessed, today, onTake }) {
  const { t } = useTranslation();
  const store = useIntake()?.sheets;
  const [typed, setTyped] = useState({});
  const inForm = useLiveValues(form, (values) => ({ ...values }));
  const rows = suggestedRows(type, sheets, { inForm, guessed, typed, today });
  const hasNews = rows.some(({ source }) => source);
  // The pages are saved already, so nothing is lost if this is not written.
  const dismiss = () => store?.remove(sheets.map(({ id }) => id)).catch(() => {});
  useEffect(() => {
    if (isAllRead && !hasNews) dismiss();
  });
  if (!hasNews) return null;

  function take() {
    const taken = rows.filter(({ state }) => state === 'compare' || state === 'typed');
    onTake(Object.fromEntries(taken.map(({ field, value }) => [field.name, value])));
    dismiss();
  }

  return (
    <Card testID="suggestions">
      <Text variant="subheading">{t('intake.suggestions')}</Text>
      <ValueRows {...{ type, rows, sheets }} onType={(texts) => setTyped({ ...typed, ...texts })} />
      <PillButton testID="suggestions-take" icon="check" label={t('intake.takeSuggestions')} onPress={take} />
      <PillButton testID="suggestions-dismiss" variant="ghost" label={t('common.close')} onPress={dismiss} />
    </Card>
  );
}

/** What was read from the pages just added to a paper. The form takes it only on a tap, and Save stores it. */
export function Suggestions({ documentId, ...offer }) {
  const { sheets, storing } = useSheets(documentId);
  const pages = usePages(documentId);
  const read = sheets.filter((sheet) => !isUnfinished(sheet) && pages.some(({ id }) => id === sheet.id));
  const isAllRead = !storing && !sheets.some(isUnfinished);
  return read.length > 0 ? <Offer {...offer} sheets={read} isAllRead={isAllRead} /> : null;
}
