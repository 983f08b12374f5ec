import { useTranslation } from 'react-i18next';
import { Notice, PillButton, Stack, Text } from '../kit';
import { questionLabel } from './questionLabel';

function Statement({ label, text }) {
  return (
    <Stack>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text lang="ru">{text}</Text>
    </Stack>
  );
}

/** `kind` picks its texts. A cleared answer follows the papers again, and one that is saved anew stands. */
function Doubt({ testID, kind, rows, onAnswer, children }) {
  const { t } = useTranslation();
  const answer = (valueOf) => () => onAnswer(Object.fromEntries(rows.map((row) => [row.id, valueOf(row)])));
  return (
    <Notice testID={testID} tone="warning" title={t(`forms.${kind}.title`)}>
      {children}
      <PillButton
        testID={`${testID}-clear`}
        variant="outline"
        label={t(`forms.${kind}.clear`)}
        onPress={answer(() => '')}
      />
      <PillButton
        testID={`${testID}-keep`}
        variant="outline"
        label={t(`forms.${kind}.keep`)}
        onPress={answer(({ value }) => value)}
      />
    </Notice>
  );
}

/** Asks about the `rows` in doubt: first those that a paper contradicts, since the others may depend on them. */
export function OutdatedAnswers({ rows, onAnswer }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  const row = rows.find(({ outdated }) => outdated.onPapers);
  return row ? (
    <Doubt
      key={row.id}
      testID={`contradicted-${row.id}`}
      kind="contradicted"
      rows={[row]}
      onAnswer={onAnswer}
    >
      <Text variant="label">{questionLabel(t, row.field)}</Text>
      <Statement label={t('forms.contradicted.onPapers')} text={row.outdated.onPapers} />
      <Statement label={t('forms.contradicted.typed')} text={row.text} />
    </Doubt>
  ) : (
    <Doubt testID="outdated" kind="outdated" {...{ rows, onAnswer }}>
      {rows.map(({ id, field, text }) => (
        <Statement key={id} label={questionLabel(t, field)} text={text} />
      ))}
    </Doubt>
  );
}
