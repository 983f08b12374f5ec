import { useTranslation } from 'react-i18next';
import { clamp } from '../../../domain/pages/geometry.js';
import { Icon, Stack, Touchable } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useGo } from '../../hooks/useGo';

const HEIGHT = 84;
const FRAME = { height: HEIGHT, borderRadius: '$input', borderWidth: 1, borderColor: '$outline' };

/** Each sheet in its own shape. A tap opens it, to look at, turn or cut out anew. */
export function SheetTiles({ sheets }) {
  const { t } = useTranslation();
  const go = useGo();
  return sheets.map(({ id, imageId, width, height, step }, index) =>
    imageId ? (
      <Touchable
        key={id}
        testID={step === 'flatten' ? 'sheet-photo' : 'sheet-page'}
        aria-label={t('pages.position', { number: index + 1, total: sheets.length })}
        onPress={() => go('Sheet', { sheetId: id })}
      >
        <StoredImage
          thumbnail
          imageId={imageId}
          width={clamp((HEIGHT * width) / height, 56, 132)}
          {...FRAME}
        />
      </Touchable>
    ) : (
      <Stack key={id} width={60} alignItems="center" justifyContent="center" {...FRAME}>
        <Icon name="form" tone="muted" />
      </Stack>
    ),
  );
}
