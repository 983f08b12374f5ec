import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCv, cvGaps, RUSSIAN_WORDING } from '../../../domain/cv/index.js';
import { cvPrintout } from '../../../domain/cv/printout.js';
import { Card, CheckRow, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { usePaperwork } from '../../hooks/usePaperwork';
import { usePrinter } from '../../hooks/usePrinter';
import { Page } from '../../templates/Page';
import { ExportFooter } from '../forms/ExportFooter';
import { GapList } from '../forms/GapList';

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
  const facts = usePaperwork();
  const print = usePrinter();
  const [isRussian, setRussian] = useState(true);
  const ownWording = { lang: i18n.language, country, headings: t('cv.headings', { returnObjects: true }) };
  const cv = buildCv(facts, isRussian ? RUSSIAN_WORDING : ownWording);
  const rows = cvGaps(facts);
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
