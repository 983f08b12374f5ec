import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCv, cvRows, RUSSIAN_WORDING } from '../../../domain/cv/index.js';
import { cvPrintout } from '../../../domain/cv/printout.js';
import { OutdatedAnswers } from '../../components/forms/OutdatedAnswers';
import { Card, CheckRow, Stack, Text } from '../../components/kit';
import { useSaveAnswers } from '../../hooks/forms/useSaveAnswers';
import { useFormat } from '../../hooks/useFormat';
import { usePaperwork } from '../../hooks/forms/usePaperwork';
import { usePrinter } from '../../hooks/files/usePrinter';
import { Page } from '../../templates/Page';
import { ExportFooter } from '../../components/forms/ExportFooter';
import { GapList } from '../../components/forms/GapList';

function CvPaper({ cv: { title, name, sections } }) {
  return (
    <Card testID="cv-paper" gap="$md">
      <Stack>
        <Text tone="muted">{title}</Text>
        {name ? <Text variant="heading">{name}</Text> : null}
      </Stack>
      {sections.map(({ heading, entries }) => (
        <Stack key={heading} gap="$sm">
          <Text variant="label" role="heading" level={3} borderBottomWidth={1} borderColor="$outline">
            {heading}
          </Text>
          {entries.map(({ lead, text }, index) => (
            <Stack key={index}>
              {lead ? <Text variant="label">{lead}</Text> : null}
              {text ? <Text>{text}</Text> : null}
            </Stack>
          ))}
        </Stack>
      ))}
    </Card>
  );
}

export default function CvPreviewScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { country } = useFormat();
  const situation = usePaperwork();
  const print = usePrinter();
  const saveAnswers = useSaveAnswers(situation);
  const [isRussian, setRussian] = useState(true);
  const ownWording = {
    lang: i18n.language,
    country,
    present: t('cv.present'),
    headings: t('cv.headings', { returnObjects: true }),
  };
  const cv = buildCv(situation, isRussian ? RUSSIAN_WORDING : ownWording);
  const answered = cvRows(situation);
  const rows = answered.filter(({ gap }) => gap);
  return (
    <Page
      testID="cv-preview"
      footer={
        <ExportFooter
          blocker={rows.length > 0 && t('forms.blocked')}
          onExport={() => print(cvPrintout(cv))}
        />
      }
    >
      <OutdatedAnswers rows={answered.filter(({ outdated }) => outdated)} onAnswer={saveAnswers} />
      {rows.length > 0 ? (
        <GapList places={[{ rows }]} onOpen={({ id }) => navigation.popTo('Cv', { focus: id })} />
      ) : null}
      <CvPaper cv={cv} />
      {i18n.language === 'ru' ? null : (
        <Card>
          <CheckRow
            testID="cv-russian"
            label={t('cv.inRussian')}
            hint={t('cv.inRussianHint')}
            value={isRussian}
            onChange={setRussian}
          />
        </Card>
      )}
    </Page>
  );
}
