import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, PillButton, Row, Text, Touchable } from '../kit';
import { StoredImage } from '../StoredImage';
import { useGo } from '../../hooks/useGo';
import { useImageState } from '../../hooks/pages/useImageState';

const SHOWN_AT_FIRST = 6;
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

/** The first pages of a long document, and all of them on request or once one has been added. */
export function PageTiles({ pages }) {
  const { t } = useTranslation();
  const [countAtFirst] = useState(pages.length);
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = isUnfolded || pages.length > countAtFirst ? pages : pages.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Row flexWrap="wrap" gap="$sm">
        {shown.map((page, index) => (
          <PageTile key={page.id} page={page} number={index + 1} total={pages.length} />
        ))}
      </Row>
      {shown.length < pages.length ? (
        <PillButton
          testID="pages-all"
          variant="ghost"
          icon="chevronDown"
          label={t('pages.showAll', { total: pages.length })}
          onPress={() => setUnfolded(true)}
        />
      ) : null}
    </>
  );
}
