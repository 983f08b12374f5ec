import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsPrintout } from '../../../domain/backup/printout.js';
import { papersAtHand } from '../../../domain/documents/atHand.js';
import { isReplaced } from '../../../domain/documents/index.js';
import { pagesOf } from '../../../domain/pages/index.js';
import { Card, CheckRow, Notice, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useSituation } from '../../hooks/situation/useSituation';
import { useImageTransfers } from '../../hooks/pages/useImageTransfers';
import { usePrintableImages } from '../../hooks/backup/usePrintableImages';
import { usePrinter } from '../../hooks/files/usePrinter';
import { useRecords } from '../../hooks/records/useRecords';
import { Page } from '../../templates/Page';
import { DocumentChecklist } from '../../components/papers/DocumentChecklist';
import { paperDetail, paperTitle } from '../../components/papers/wording';

// A PDF is made from one string that holds every image, which a cheap phone must fit in memory.
const MAX_PAGES = 40;

export default function DocumentsPdfScreen({ route }) {
  const { t } = useTranslation();
  const situation = useSituation();
  const printableImages = usePrintableImages();
  const allPages = useRecords('page');
  const { isHere } = useImageTransfers();
  const print = usePrinter();
  const [attempt, busy] = useAttempt();
  const [ids, setIds] = useState([route.params?.id].filter(Boolean));

  const papers = [...situation.documents, ...papersAtHand({ ...situation, pages: allPages })];
  const kept = (id) => papers.find((document) => document.id === id && !document.trashedAt);
  const documents = ids.map(kept).filter(Boolean);
  const pages = documents.flatMap(({ id }) => pagesOf(allPages, id));
  const missing = pages.filter(({ imageId }) => !isHere(imageId)).length;
  const isTooLong = pages.length > MAX_PAGES;
  // The list offers papers in use. One from the history is printed by itself.
  const earlier = documents.find((document) => isReplaced(situation, document));

  async function makePdf() {
    const uris = await printableImages(pages.map(({ imageId }) => imageId));
    await print(documentsPrintout({ documents, pages, uris, situation }));
  }

  const footer = (
    <>
      {isTooLong ? (
        <Notice
          testID="pdf-too-long"
          tone="warning"
          text={t('backup.pdf.tooLong', { number: pages.length, limit: MAX_PAGES })}
        />
      ) : null}
      <PillButton
        testID="pdf-make"
        icon="download"
        label={t('backup.pdf.action')}
        busy={busy}
        disabled={documents.length === 0 || isTooLong}
        onPress={() => attempt(makePdf)}
      />
    </>
  );
  return (
    <Page testID="pdf-screen" footer={footer}>
      <Text tone="muted">{t('backup.pdf.text')}</Text>
      {missing > 0 ? (
        <Notice testID="pdf-missing" tone="warning" text={t('backup.notHere', { number: missing })} />
      ) : null}
      {earlier ? (
        <Card>
          <CheckRow
            value
            label={paperTitle(t, earlier)}
            hint={paperDetail(earlier)}
            onChange={() => setIds([])}
          />
        </Card>
      ) : (
        <DocumentChecklist testID="pdf" pages={allPages} value={ids} onChange={setIds} />
      )}
    </Page>
  );
}
