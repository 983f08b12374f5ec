import { useTranslation } from 'react-i18next';
import { unlistedEntry } from '../../../domain/stay/entries.js';
import { stayOnPaper } from '../../../domain/stay/summary.js';
import { Notice, PillButton } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';

/** Gaps in the records that would let a deadline pass with no warning. */
export function MissingFacts({ facts }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const go = useGo();
  const { standing, setBy: type } = stayOnPaper(facts) ?? {};
  const onCard = unlistedEntry(facts);
  return (
    <>
      {onCard ? (
        <Notice
          testID="home-other-entry"
          tone="warning"
          text={t('home.otherEntry.text', { card: day(onCard), profile: day(facts.profile.entryDate) })}
        >
          <PillButton
            variant="outline"
            label={t('home.otherEntry.action')}
            onPress={() => go('Settings', { section: 'profile' })}
          />
        </Notice>
      ) : null}
      {standing === 'datesMissing' ? (
        <Notice tone="warning" title={t(`documents.types.${type}`)} text={t('home.datesMissing.text')}>
          <PillButton
            testID="home-add-dates"
            variant="outline"
            label={t('home.datesMissing.action')}
            onPress={() => go('DocumentEdit', { type })}
          />
        </Notice>
      ) : null}
    </>
  );
}
