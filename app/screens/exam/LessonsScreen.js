import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingSection, Row, Stack, Text } from '../../components/kit';
import { SvgXml } from '../../components/kit/svg';
import { LESSONS, PICTURES } from '../../data/exam';
import { useExamTexts } from '../../hooks/exam/useExamTexts';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { WithExamTexts } from './WithExamTexts';

const GROUPS = ['instructions', 'history', 'law'];
const PICTURES_WIDTH = 180;

function Point({ point: { text, pictures }, translation }) {
  const width = PICTURES_WIDTH / pictures?.length;
  return (
    <Stack gap={2}>
      {pictures ? (
        <Row testID="picture-in-lesson" aria-hidden gap="$md" paddingBottom="$xs">
          {pictures.map((name) => (
            <SvgXml key={name} xml={PICTURES[name]} width={width} height={(width * 2) / 3} />
          ))}
        </Row>
      ) : null}
      <Text>{translation ?? text}</Text>
      {translation ? (
        <Text variant="caption" tone="link" lang="ru">
          {text}
        </Text>
      ) : null}
    </Stack>
  );
}

function Lesson({ lesson: { id, title, points } }) {
  const translation = useExamTexts().lessons[id];
  return (
    <FoldingSection testID={`lesson-${id}`} title={translation?.title ?? title}>
      {points.map((point, index) => (
        <Point key={point.text} point={point} translation={translation?.points[index]} />
      ))}
    </FoldingSection>
  );
}

export function LessonsScreen() {
  const { t } = useTranslation();
  return (
    <WithExamTexts>
      <Page>
        <Deferred after={2}>
          {GROUPS.map((group) => (
            <Fragment key={group}>
              <Text variant="subheading">{t(`exam.parts.${group}`)}</Text>
              {LESSONS.filter((lesson) => lesson.group === group).map((lesson) => (
                <Lesson key={lesson.id} lesson={lesson} />
              ))}
            </Fragment>
          ))}
        </Deferred>
      </Page>
    </WithExamTexts>
  );
}
