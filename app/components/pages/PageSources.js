import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useFilePicking } from '../../hooks/intake/useFilePicking';
import { useGo } from '../../hooks/useGo';
import { ActionTiles } from '../ActionTiles';
import { Card, ListRow, Notice, PillButton } from '../kit';

const ICONS = { camera: 'camera', gallery: 'image', files: 'form' };

/** The camera, the gallery and files as ways to add to `target`: tiles, or where `isSpelledOut` a card each. */
export function PageSources({ target, isSpelledOut, testID }) {
  const { t } = useTranslation();
  const go = useGo();
  const { pick, deniedSource } = useFilePicking(target);
  const actionOf = (source) => ({
    icon: ICONS[source],
    testID: `${testID}-${source}`,
    label: t(`pages.sources.${source}`),
    onPress: () => (source === 'camera' ? go('PaperCamera', target) : pick(source)),
  });
  const cardOf = (source) => {
    const { icon, label, ...action } = actionOf(source);
    return (
      <Card key={source} {...action} paddingVertical={12}>
        <ListRow icon={icon} title={t(`pages.${source}`)} subtitle={t(`pages.sourceHints.${source}`)} />
      </Card>
    );
  };
  const sources = Object.keys(ICONS);
  return (
    <>
      {deniedSource ? (
        <Notice testID="pages-denied" tone="warning" text={t('pages.denied.gallery')}>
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
      ) : null}
      {isSpelledOut ? sources.map(cardOf) : <ActionTiles actions={sources.map(actionOf)} />}
    </>
  );
}
