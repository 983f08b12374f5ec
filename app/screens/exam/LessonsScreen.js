import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingSection, Stack, Text } from '../../components/kit';
import { LESSONS } from '../../data/exam';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';

export function LessonsScreen() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  return (
    <Page>
      <Deferred after={2}>
        {Object.entries(LESSONS).map(([group, lessons]) => (
          <Fragment key={group}>
            <Text variant="subheading">{t(`exam.parts.${group}`)}</Text>
            {lessons.map(({ id, title, points }) => (
              <FoldingSection key={id} testID={`lesson-${id}`} title={title[language]}>
                {points.map((point) => (
                  <Stack key={point.ru} gap={2}>
                    <Text>{point[language]}</Text>
                    {language === 'ru' ? null : (
                      <Text variant="caption" tone="link" lang="ru">
                        {point.ru}
                      </Text>
                    )}
                  </Stack>
                ))}
              </FoldingSection>
            ))}
          </Fragment>
        ))}
      </Deferred>
    </Page>
  );
}
