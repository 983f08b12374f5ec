import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAbout, meaningOf, standingBadNews } from '../../../domain/checks/index.js';
import { PillButton, Stack, Text } from '../../components/kit';
import { WhomToCall } from '../../components/situation/ContactRow';
import { useFormat } from '../../hooks/useFormat';

const TONES = { good: 'brand', bad: 'danger', unsure: 'warning' };

function Result({ result, isCurrent, query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, outcome, checkedAt, source, detail } = result;
  const meaning = meaningOf(result);
  const isSameQuery = isAbout(result, query);
  const isFresh = isCurrent && isSameQuery;
  // Good news goes grey with age. Bad news stands until a check says otherwise.
  const tone = isFresh || meaning === 'bad' ? TONES[meaning] : 'muted';
  const time = format.minute(checkedAt);
  return (
    <Stack
      testID={`check-${isFresh ? 'current' : 'earlier'}-${outcome}`}
      backgroundColor={`$${tone}Tint`}
      borderRadius="$true"
      padding={12}
      gap={2}
    >
      <Text variant="caption" tone="muted">
        {t(isFresh || outcome === 'error' ? 'checks.checkedAt' : 'checks.earlier', { time })}
      </Text>
      <Text role={isFresh ? 'alert' : undefined} variant={isFresh ? 'label' : 'body'} tone={tone}>
        {t(outcome === 'error' ? 'checks.error' : `checks.outcomes.${kind}.${outcome}`)}
      </Text>
      {detail ? <Text userSelect="text">{detail}</Text> : null}
      {meaning === 'bad' && kind === 'controlledPersons' ? <WhomToCall trouble="register" /> : null}
      {isSameQuery ? null : <Text tone="warning">{t('checks.otherDetails')}</Text>}
      {source ? (
        <Text variant="caption" tone="muted">
          {t('checks.source', { source })}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The newest result, with the rest folded. An error hides an earlier "clear", but never bad news. */
export function CheckResults({ results, current, query }) {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const badNews = standingBadNews(results);
  const shown = results.filter((result, index) => isUnfolded || index === 0 || result === badNews);
  return (
    <>
      {shown.map((result) => (
        <Result key={result.id} isCurrent={result === current} {...{ result, query }} />
      ))}
      {shown.length < results.length ? (
        <PillButton
          testID="check-history"
          variant="ghost"
          label={t('checks.history')}
          onPress={() => setUnfolded(true)}
        />
      ) : null}
    </>
  );
}
