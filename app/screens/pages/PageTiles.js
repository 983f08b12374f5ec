import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useGo } from '../../hooks/useGo';
import { useImageState } from '../../hooks/useImageState';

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

export function PageTiles({ pages }) {
  return (
    <Row flexWrap="wrap" gap="$sm">
      {pages.map((page, index) => (
        <PageTile key={page.id} page={page} number={index + 1} total={pages.length} />
      ))}
    </Row>
  );
}
