import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/kit';
import { PageSources } from '../../components/pages/PageSources';
import { Refusals } from '../../components/pages/Refusals';
import { useReaderRunning } from '../../hooks/intake/useReaderRunning';
import { useSheets } from '../../hooks/intake/useSheets';
import { Page } from '../../templates/Page';
import { PileDrawing } from './PileDrawing';
import { PileReview } from './PileReview';

/** The one door for photos and PDFs of any paper. */
export function AddPapersScreen({ navigation }) {
  const { t } = useTranslation();
  const { sheets, storing, refusals } = useSheets();
  const hasBegun = sheets.length > 0 || Boolean(storing);
  const title = t(hasBegun ? 'scan.review.title' : 'intake.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useReaderRunning();

  if (hasBegun) return <PileReview {...{ sheets, storing, refusals, navigation }} />;
  return (
    <Page testID="intake-start">
      <Refusals refusals={refusals} />
      <PileDrawing />
      <Text textAlign="center">{t('intake.intro')}</Text>
      <PageSources testID="intake" isSpelledOut />
    </Page>
  );
}
