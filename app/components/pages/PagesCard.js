import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '../kit';
import { IntakeProgress } from './IntakeProgress';
import { PageSources } from './PageSources';
import { Refusals } from './Refusals';
import { useSheets } from '../../hooks/intake/useSheets';
import { usePages } from '../../hooks/pages/usePages';
import { PageTiles } from './PageTiles';

export const PagesCard = memo(function PagesCard({ type, documentId }) {
  const { t } = useTranslation();
  const pages = usePages(documentId);
  const { sheets, storing, refusals } = useSheets(documentId);
  const blurred = pages.flatMap(({ isBlurred }, index) => (isBlurred ? index + 1 : []));
  return (
    <Card testID="pages">
      <Text variant="subheading">{t('pages.title')}</Text>
      {pages.length === 0 ? (
        <Text variant="caption" tone="muted">
          {t('pages.empty')}
        </Text>
      ) : (
        <PageTiles pages={pages} />
      )}
      {blurred.length > 0 ? (
        <Notice
          testID="pages-blurred"
          tone="warning"
          text={t('pages.blurredPages', { numbers: blurred.join(', ') })}
        />
      ) : null}
      <Refusals refusals={refusals} />
      <PageSources testID="pages" target={{ type, id: documentId }} />
      <IntakeProgress {...{ sheets, storing }} />
    </Card>
  );
});
