import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Card, Notice, PillButton, Text } from '../../components/kit';
import { usePageImport } from '../../hooks/usePageImport';
import { usePages } from '../../hooks/usePages';
import { errorText } from '../../i18n/errorText';
import { ActionTiles } from '../documents/ActionTiles';
import { PageTiles } from './PageTiles';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image' };

function DeniedNotice({ denied }) {
  const { t } = useTranslation();
  const sources = Object.keys(SOURCE_ICONS).filter((source) => denied[source]);
  if (sources.length === 0) return null;
  return (
    <Notice
      testID="pages-denied"
      tone="warning"
      text={t(`pages.denied.${sources.length > 1 ? 'both' : sources[0]}`)}
    >
      {Platform.OS === 'web' ? null : (
        <PillButton
          testID="pages-settings"
          variant="ghost"
          icon="settings"
          label={t('pages.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}

export const PagesCard = memo(function PagesCard({ type, documentId }) {
  const { t } = useTranslation();
  const pages = usePages(documentId);
  const { addFrom, progress, failures, denied } = usePageImport({ type, id: documentId });
  const sources = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    testID: `pages-${source}`,
    label: t(`pages.${source}`),
    onPress: () => addFrom(source),
  }));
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
      {progress ? (
        <Text role="status" tone="muted">
          {t('pages.adding', progress)}
        </Text>
      ) : null}
      {failures.map(({ name, code }, index) => (
        <Notice key={index} testID="pages-failure" tone="danger" title={name} text={errorText(t, code)} />
      ))}
      <DeniedNotice denied={denied} />
      <ActionTiles actions={sources} disabled={Boolean(progress)} />
    </Card>
  );
});
