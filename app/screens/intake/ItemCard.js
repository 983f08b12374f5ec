import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { Badge, Card, Icon, Notice, PillButton, Row, Text, Touchable } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { ValueRows } from '../../templates/review/ValueRows';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { PaymentNotes } from './PaymentNotes';
import { SameQuestion } from './SameQuestion';
import { SheetTiles } from './SheetTiles';
import { TypeDialog } from './TypeDialog';
import { itemTitle } from './wording';

function badgeOf(t, { fate, keptBecause, payment, isSaved }) {
  if (keptBecause) return { label: t('intake.fates.kept'), tone: 'warning' };
  if (fate === 'new')
    return payment.months && { label: t('payment.monthCount', { count: payment.months }), tone: 'brand' };
  return (fate || isSaved) && { label: t(`intake.fates.${fate ?? 'added'}`) };
}

function Heading({ item, onPress }) {
  const { t } = useTranslation();
  const { brand } = useColors();
  const badge = badgeOf(t, item);
  const isOpened = item.sheets.every(({ imageId }) => imageId);
  return (
    <Touchable testID="item-type" style={styles.heading} disabled={!isOpened} onPress={onPress}>
      <Row gap="$xs">
        <Text variant="large" fontFamily="$heading">
          {itemTitle(t, item)}
        </Text>
        {item.sheets.some(isUnfinished) ? (
          <ActivityIndicator aria-hidden color={brand} />
        ) : (
          <Icon name="chevronDown" tone="muted" size={20} />
        )}
      </Row>
      {badge ? <Badge testID="item-fate" {...badge} /> : null}
    </Touchable>
  );
}

function Unknown({ item, onChoose, onReadAgain }) {
  const { t } = useTranslation();
  const hasFailed = item.sheets.some(({ step }) => step === 'failed');
  return (
    <>
      <Text variant="caption" tone="muted">
        {t(hasFailed ? 'common.errors.readerFailed' : 'intake.unknown')}
      </Text>
      <PillButton testID="item-choose" variant="outline" label={t('intake.chooseType')} onPress={onChoose} />
      {hasFailed ? (
        <PillButton testID="item-retry" variant="ghost" label={t('common.retry')} onPress={onReadAgain} />
      ) : null}
    </>
  );
}

/** One item of a Review: its pictures, what it is, its values and its questions. `actions` are from useReview. */
export function ItemCard({ item, review, actions }) {
  const { t } = useTranslation();
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  const { kind, type, sheets, rows, answers, isUnknown } = item;
  const answer = (given) => actions.answer(item, given);
  const heading = <Heading item={item} onPress={() => setChoosing(true)} />;
  return (
    <Card testID={`item-${kind === 'waiting' ? kind : isUnknown ? 'unknown' : type}`} paddingBottom="$sm">
      {sheets.length > 1 ? <Row>{heading}</Row> : null}
      <Row flexWrap="wrap" gap="$sm" columnGap={12} paddingBottom="$xs">
        <SheetTiles sheets={sheets} />
        {sheets.length === 1 ? heading : null}
      </Row>
      {sheets.some(({ isBlurred }) => isBlurred) ? (
        <Notice
          testID="item-blurred"
          tone="warning"
          title={t('pages.blurred')}
          text={t('pages.blurredAdvice')}
        />
      ) : null}
      {isUnknown ? (
        <Unknown item={item} onChoose={() => setChoosing(true)} onReadAgain={() => actions.readAgain(item)} />
      ) : null}
      {kind === 'passport' ? (
        <PillButton
          testID="item-scan"
          variant="outline"
          icon="scan"
          label={t('intake.checkPassport')}
          onPress={() => go('Scan', { sheetId: sheets.find(({ reading }) => reading?.type === type).id })}
        />
      ) : null}
      <ValueRows
        {...{ type, rows, sheets }}
        onType={(texts) => answer({ typed: { ...answers.typed, ...texts } })}
      />
      {item.question === 'isSame' ? <SameQuestion item={item} onAnswer={answer} /> : null}
      {kind === 'receipt' || kind === 'slip' ? <PaymentNotes item={item} onAnswer={answer} /> : null}
      {isChoosing ? <TypeDialog {...{ item, review, actions }} onClose={() => setChoosing(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexBasis: 150, flexGrow: 1, gap: 2, justifyContent: 'center', minHeight: CONTROL_HEIGHT },
});
