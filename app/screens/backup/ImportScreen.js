import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useImport } from '../../hooks/backup/useImport';
import { errorText } from '../../i18n/errorText';
import { Page } from '../../templates/Page';
import { Counts, PhotoProgress } from './Counts';

const REMARK_TONES = {
  absentImages: 'warning',
  invalid: 'warning',
  twinPayments: 'warning',
  conflicts: 'warning',
  paidMonths: 'muted',
  newerHere: 'muted',
  serverOnly: 'muted',
};

const countsOf = ({ documents, pages, images, others, inTrash, conflicts }) => ({
  documents,
  images: Math.max(pages, images),
  others,
  ...(inTrash > 0 && { inTrash }),
  ...(conflicts > 0 && { conflicts }),
});
const changesNothing = (summary) => Object.values(countsOf(summary)).every((count) => count === 0);

function Remarks({ summary }) {
  const { t } = useTranslation();
  const kinds = [
    ...new Set(
      summary.serverOnlyKinds.map((kind) => t([`backup.serverKinds.${kind}`, 'backup.serverKinds.other'])),
    ),
  ].join(', ');
  return Object.entries(REMARK_TONES)
    .filter(([name]) => summary[name] > 0)
    .map(([name, tone]) => (
      <Notice
        key={name}
        testID={`import-${name}`}
        tone={tone}
        text={t(`backup.import.${name}`, { ...summary, kinds, number: summary[name] })}
      />
    ));
}

function Failure({ code }) {
  const { t } = useTranslation();
  const text = t(`backup.errors.${code}`, { defaultValue: errorText(t, code) });
  return code ? <Notice testID="import-failure" tone="danger" text={text} /> : null;
}

function Preview({ opened, run, choose, isBusy, progress, errorCode }) {
  const { t } = useTranslation();
  const { minute } = useFormat();
  const [bringBack, setBringBack] = useState(false);
  const summary = useMemo(() => opened.preview(bringBack), [opened, bringBack]);
  const footer = (
    <>
      <PhotoProgress progress={progress} />
      <PillButton
        testID="import-run"
        label={t('backup.import.action')}
        busy={isBusy}
        disabled={changesNothing(summary)}
        onPress={() => run(bringBack)}
      />
    </>
  );
  return (
    <Page testID="import-preview" footer={footer}>
      <Failure code={errorCode} />
      {summary.isForeign ? (
        <Notice
          testID="import-foreign"
          tone="warning"
          text={t('backup.import.foreign', { login: opened.login })}
        />
      ) : null}
      <Card>
        <Text variant="caption" tone="muted">
          {t('backup.import.madeAt', { time: minute(opened.exportedAt) })}
        </Text>
        <Text variant="subheading">
          {t(`backup.import.${changesNothing(summary) ? 'nothingNew' : 'willAdd'}`)}
        </Text>
        {changesNothing(summary) ? null : <Counts counts={countsOf(summary)} />}
        {summary.deletedHere > 0 ? (
          <CheckRow
            testID="import-bring-back"
            label={t('backup.import.bringBack', { number: summary.deletedHere })}
            value={bringBack}
            disabled={isBusy}
            onChange={setBringBack}
          />
        ) : null}
      </Card>
      <Remarks summary={summary} />
      <PillButton
        testID="import-choose"
        variant="ghost"
        label={t('backup.import.another')}
        disabled={isBusy}
        onPress={choose}
      />
    </Page>
  );
}

function Result({ summary }) {
  const { t } = useTranslation();
  const go = useGo();
  const footer = (
    <PillButton testID="import-open" label={t('documents.title')} onPress={() => go('Documents')} />
  );
  return (
    <Page testID="import-done" footer={footer}>
      <Card tone="brand">
        <Text variant="subheading" role="alert">
          {t('backup.import.done')}
        </Text>
        <Counts counts={countsOf(summary)} />
      </Card>
      <Remarks summary={summary} />
    </Page>
  );
}

export default function ImportScreen() {
  const { t } = useTranslation();
  const flow = useImport();
  if (flow.result) return <Result summary={flow.result} />;
  if (flow.opened) return <Preview {...flow} />;
  const footer = (
    <PillButton
      testID="import-choose"
      icon="upload"
      label={t('backup.import.choose')}
      busy={flow.isBusy}
      onPress={flow.choose}
    />
  );
  return (
    <Page testID="import-screen" footer={footer}>
      <Failure code={flow.errorCode} />
      <EmptyState icon="upload" text={t('backup.import.text')} />
    </Page>
  );
}
