import { useTranslation } from 'react-i18next';
import { paperSummary, specOf } from '../../../domain/documents/index.js';
import { choiceEdits } from '../../../domain/documents/inUse.js';
import { Card, Icon, Row, Stack, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { ScanButton } from '../../components/papers/ScanButton';
import { ActionTiles } from '../../components/ActionTiles';
import { endsSoon, ExpiryLine } from './ExpiryLine';
import { paperIcon } from '../../components/papers/PaperPicture';
import { paperDetail, russianName, statusBadge, unusedStatus } from '../../components/papers/wording';

const GUIDANCE_IF_UNUSED = { upcoming: 'isUpcoming', replaced: 'isEarlier' };

function guidanceKey({ document, replaced, isEarlier }, summary) {
  if (isEarlier) return GUIDANCE_IF_UNUSED[unusedStatus(summary)];
  if (replaced) return 'renewing';
  return !document || summary.status === 'partial' ? 'intro' : null;
}

function useActions({
  type,
  edition: { document, replaced, isEarlier },
  situation,
  isAboutPayment,
  onSwitch,
}) {
  const [saveEdits] = useSaveEdits();
  const { t } = useTranslation();
  const go = useGo();
  const isInUse = document && !isEarlier;
  const action = (name, icon, key, onPress) => ({ testID: `document-${name}`, icon, label: t(key), onPress });
  return [
    isInUse && type === 'passport' && action('scan', 'scan', 'scan.open', () => go('Scan')),
    isAboutPayment && action('pay', 'wallet', 'payment.title', () => go('Payment')),
    isInUse && !specOf(document).isNeverRenewed && action('renew', 'plus', 'documents.edit.renew', onSwitch),
    isEarlier &&
      action('use', 'check', 'documents.edit.useThis', () => saveEdits(choiceEdits(situation, document))),
    replaced && action('keepOld', 'undo', 'documents.edit.keepOld', onSwitch),
  ].filter(Boolean);
}

/** The head of the editor: how this paper stands, tinted by urgency, and what can be done about it. */
export function EditionCard({ type, edition, situation, hasFindings, onSwitch }) {
  const { t } = useTranslation();
  const { document, isEarlier } = edition;
  const summary = document && paperSummary(document, situation);
  const badge = summary && statusBadge(t, isEarlier ? unusedStatus(summary) : summary.status);
  const needsCare = badge?.tone === 'brand' && (hasFindings || endsSoon(summary, situation.today));
  const tone = needsCare ? 'warning' : badge?.tone;
  const nameRu = russianName(t, document ?? edition.replaced ?? { type });
  const detail = document && paperDetail(document);

  const mayBePatentReceipt = type === 'receipt' && situation.profile.status === 'patent';
  const isAboutPayment = mayBePatentReceipt || (document?.type === 'patent' && !isEarlier);
  const guidance = mayBePatentReceipt ? 'receipt' : guidanceKey(edition, summary);
  const actions = useActions({ type, edition, situation, isAboutPayment, onSwitch });
  return (
    <Card testID="document-edition" tone={tone} gap={12}>
      <Stack gap={2}>
        {badge ? (
          <Row gap="$sm" marginBottom="$xs">
            <Icon name={paperIcon(document)} tone={tone} />
            <Text variant="label" tone={tone}>
              {badge.label}
            </Text>
          </Row>
        ) : null}
        {nameRu ? (
          <Text variant={detail ? 'body' : 'label'} lang="ru">
            {nameRu}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="heading" role={undefined}>
            {detail}
          </Text>
        ) : null}
        {summary ? <ExpiryLine summary={summary} isQuiet={isEarlier} /> : null}
        {guidance ? (
          <Text variant="caption" tone="muted">
            {t(`documents.edit.${guidance}`)}
          </Text>
        ) : null}
      </Stack>
      {type === 'passport' && !document ? <ScanButton /> : null}
      <ActionTiles actions={actions} fill={tone && '$card'} />
    </Card>
  );
}
