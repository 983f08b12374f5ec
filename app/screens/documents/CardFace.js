import { useTranslation } from 'react-i18next';
import { isOtherDocument, specOf } from '../../../domain/documents/index.js';
import { Icon, Row, Stack, Text } from '../../components/kit';
import { PaperDrawing } from '../../components/papers/PaperDrawing';
import { pageCount, paperDetail, paperTitle, russianName } from '../../components/papers/wording';
import { StoredImage } from '../../components/StoredImage';
import { paperHues, paperInks } from '../../theme/palette';
import { isTextLarge } from '../../theme/typeScale';

const THUMBNAIL = { width: 80, height: 56, borderRadius: 6, borderWidth: 1.5, borderColor: '$onHue' };
const WATERMARK = { position: 'absolute', top: -64, right: -56, width: 176, height: 176, borderRadius: 88 };

function Picture({ look, pages }) {
  const { t } = useTranslation();
  const [page] = pages;
  if (!page) return <PaperDrawing look={look} />;
  return (
    <>
      <StoredImage testID={`thumbnails-${page.documentId}`} thumbnail imageId={page.imageId} {...THUMBNAIL} />
      {pages.length > 1 ? (
        <Text variant="figure" tone="onHue">
          {pageCount(t, pages)}
        </Text>
      ) : null}
    </>
  );
}

/** The coloured part of a card: the paper's names and number, and its first page or else its sketch. */
export function CardFace({ paper, pages, isFaded }) {
  const { t } = useTranslation();
  const { look } = specOf(paper);
  const nameRu = russianName(t, paper);
  const detail = paperDetail(paper);
  const isRoomy = !isTextLarge();
  return (
    <Row
      position="relative"
      overflow="hidden"
      minHeight={isOtherDocument(paper) ? 80 : 100}
      alignItems="stretch"
      backgroundColor={paperHues[isFaded ? 'slate' : look.hue]}
      paddingHorizontal="$md"
      paddingVertical={12}
      gap="$sm"
    >
      {isRoomy ? <Stack {...WATERMARK} backgroundColor={paperInks.watermark} /> : null}
      <Stack flex={1} justifyContent="space-between" gap="$xs">
        <Row gap="$sm" alignItems="flex-start">
          {isRoomy ? <Icon name={look.icon} tone="onHue" size={22} /> : null}
          <Stack flex={1}>
            <Text variant="label" tone="onHue">
              {paperTitle(t, paper)}
            </Text>
            {nameRu ? (
              <Text variant="caption" tone="onHue" lang="ru">
                {nameRu}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {detail ? (
          <Text
            variant={paper.fields.number ? 'heading' : 'body'}
            role={undefined}
            tone="onHue"
            numberOfLines={2}
          >
            {detail}
          </Text>
        ) : null}
      </Stack>
      {isRoomy ? (
        <Stack position="relative" alignItems="center" justifyContent="center">
          <Picture look={look} pages={pages} />
        </Stack>
      ) : null}
    </Row>
  );
}
