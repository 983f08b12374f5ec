import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentDocument } from '../../../domain/documents/index.js';
import { draftEdit, fillForm, formPrintout } from '../../../domain/forms/index.js';
import { OutdatedAnswers } from '../../components/forms/OutdatedAnswers';
import { Card, ListRow, Notice, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useSaveAnswers } from '../../hooks/forms/useSaveAnswers';
import { useGo } from '../../hooks/useGo';
import { usePaperwork } from '../../hooks/forms/usePaperwork';
import { usePortrait } from '../../hooks/forms/usePortrait';
import { usePrinter } from '../../hooks/files/usePrinter';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { ExportFooter } from '../../components/forms/ExportFooter';
import { FormSection } from './FormSection';
import { GapList } from '../../components/forms/GapList';
import { TooLongList } from './TooLongList';
import { withTemplate } from './withTemplate';
import { rowLabel } from '../../components/forms/wording';

function PhotoCard({ portrait: { photo, isHere } }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card>
      <ListRow
        testID="form-photo"
        icon="portrait"
        title={t('photo.title')}
        subtitle={t(isHere ? 'forms.photo.printed' : 'forms.photo.none')}
        onPress={() => go('Photo')}
      >
        {isHere ? <StoredImage imageId={photo.imageId} thumbnail width={60} height={80} /> : null}
      </ListRow>
    </Card>
  );
}

function PrintingAdvice({ template, form: { byHand } }) {
  const { t } = useTranslation();
  const emptyRows = byHand.map((row) => rowLabel(t, row)).join(', ');
  return (
    <>
      <Notice text={t(`forms.printing.${template}`)} />
      {emptyRows ? <Notice testID="by-hand" title={t('forms.byHand')} text={emptyRows} /> : null}
    </>
  );
}

export default withTemplate(function FormScreen({ template }) {
  const { t } = useTranslation();
  const go = useGo();
  const situation = usePaperwork();
  const portrait = usePortrait();
  const print = usePrinter();
  const writer = useRecordWriter();
  const saveAnswers = useSaveAnswers(situation);
  const [isLeftOut, setLeftOut] = useState(false);
  const form = fillForm(template, situation);
  const isBlocked = form.gaps.length > 0;
  const isUnsettled = form.outdated.length > 0 || (form.tooLong.length > 0 && !isLeftOut);
  const blocker = isBlocked ? t('forms.blocked') : isUnsettled && t('forms.unsettled');
  const toPutRight = isBlocked ? 'gaps' : 'notRussian';

  function open({ paper, field, gap }) {
    if (!paper) return go('FormAnswers', { template, focus: field.name });
    // A paper is scanned or renewed at the top of its editor.
    const needsNewPaper = gap === 'earlierStay' || !currentDocument(situation, paper);
    return go('DocumentEdit', { type: paper, ...(!needsNewPaper && { focus: field.name }) });
  }

  // Answers can be typed or synced while the share sheet is open.
  const latestFacts = useRef(situation);
  latestFacts.current = situation;

  async function exportPdf() {
    const photoUri = form.hasPhoto && portrait.isHere ? await portrait.dataUri() : null;
    if (!(await print(formPrintout(form, photoUri)))) return;
    await writer.saveAll([
      draftEdit(template, { generatedAt: new Date().toISOString() }, latestFacts.current),
    ]);
  }

  return (
    <Page
      testID="form-preview"
      header={
        <>
          <Text variant="heading">{t(`forms.names.${template}`)}</Text>
          <Text tone="muted">{t(`forms.filedBy.${template}`)}</Text>
        </>
      }
      footer={<ExportFooter blocker={blocker} onExport={exportPdf} />}
    >
      <OutdatedAnswers rows={form.outdated} onAnswer={saveAnswers} />
      <GapList name={toPutRight} places={form[toPutRight]} onOpen={open} />
      <TooLongList rows={form.tooLong} onOpen={open} isLeftOut={isLeftOut} onLeaveOut={setLeftOut} />
      {form.expiredPapers.map((paper) => (
        <Notice
          key={paper}
          testID={`expired-${paper}`}
          tone="warning"
          title={t(`documents.types.${paper}`)}
          text={t('forms.expired')}
        />
      ))}
      {blocker ? null : <PrintingAdvice {...{ template, form }} />}
      {form.hasPhoto ? <PhotoCard portrait={portrait} /> : null}
      <Deferred after={1}>
        {form.sections.map((section) => (
          <FormSection key={section.titleRu} section={section} onOpen={open} />
        ))}
      </Deferred>
    </Page>
  );
});
