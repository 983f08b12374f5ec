import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Card, Icon, Notice, PillButton, Row, Text, Touchable } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useGo } from '../../hooks/useGo';
import { useImageState } from '../../hooks/useImageState';
import { usePageImport } from '../../hooks/usePageImport';
import { usePages } from '../../hooks/usePages';

const STATE_ICONS = { synced: 'check', savedOnPhone: 'phone', refused: 'alert', missing: 'clock' };

function PageTile({ page, number, total }) {
  const { t } = useTranslation();
  const go = useGo();
  const state = useImageState(page.imageId) ?? 'missing';
  const stateText = t(state === 'missing' ? 'pages.notHereYet' : `common.sync.${state}`);
  return (
    <Touchable
      testID={`page-${number}`}
      aria-label={`${t('pages.position', { number, total })}: ${stateText}`}
      onPress={() => go('PageViewer', { pageId: page.id })}
    >
      <StoredImage thumbnail imageId={page.imageId} width={88} height={112} borderRadius="$input" />
      <Row testID={`page-${number}-${state}`} justifyContent="center" gap="$xs">
        <Text variant="caption">{number}</Text>
        <Icon name={STATE_ICONS[state]} tone={state === 'synced' ? 'brand' : 'muted'} size={16} />
      </Row>
    </Touchable>
  );
}

function DeniedNotice({ denied }) {
  const { t } = useTranslation();
  const sources = ['camera', 'gallery'].filter((source) => denied[source]);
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

export function PagesCard({ documentId }) {
  const { t } = useTranslation();
  const pages = usePages(documentId);
  const { addFrom, progress, failures, denied } = usePageImport(documentId);
  return (
    <Card testID="pages">
      <Text variant="subheading">{t('pages.title')}</Text>
      {pages.length === 0 ? (
        <Text variant="caption" tone="muted">
          {t('pages.empty')}
        </Text>
      ) : (
        <Row flexWrap="wrap" gap="$sm">
          {pages.map((page, index) => (
            <PageTile key={page.id} page={page} number={index + 1} total={pages.length} />
          ))}
        </Row>
      )}
      {progress ? (
        <Text role="status" tone="muted">
          {t('pages.adding', progress)}
        </Text>
      ) : null}
      {failures.map(({ name, code }, index) => (
        <Notice
          key={index}
          testID="pages-failure"
          tone="danger"
          title={name}
          text={t([`common.errors.${code}`, 'common.errors.unknown'])}
        />
      ))}
      <DeniedNotice denied={denied} />
      <PillButton
        testID="pages-camera"
        variant="outline"
        icon="camera"
        label={t('pages.camera')}
        disabled={Boolean(progress)}
        onPress={() => addFrom('camera')}
      />
      <PillButton
        testID="pages-gallery"
        variant="ghost"
        icon="image"
        label={t('pages.gallery')}
        disabled={Boolean(progress)}
        onPress={() => addFrom('gallery')}
      />
    </Card>
  );
}
