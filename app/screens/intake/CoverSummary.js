import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/situation/useToday';
import { YesOrNo } from './YesOrNo';

/** The day that the patent will be paid through, and the one question that all the receipts share. */
export function CoverSummary({ review: { cover, typedQuestion, receipts }, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isKnown = typedQuestion?.answer !== undefined || !typedQuestion;
  const [late] = cover.latePayments;
  const option = (name, { paidThrough }) => ({
    label: t(`intake.typed.${name}`),
    hint: t('documents.expiry.paidThrough', { day: format.day(paidThrough) }),
  });
  return (
    <Card testID="intake-cover">
      {typedQuestion ? (
        <YesOrNo
          testID="intake-typed"
          label={t('intake.typed.question', { typed: typedQuestion.typed })}
          yes={option('yes', typedQuestion.ifYes)}
          no={option('no', typedQuestion.ifNo)}
          value={typedQuestion.answer}
          onChange={(areAmongTyped) =>
            receipts.forEach((receipt) => actions.answer(receipt, { areAmongTyped }))
          }
        />
      ) : null}
      {isKnown ? (
        <>
          <Text tone="muted">{t('intake.cover', { months: cover.monthsPaid })}</Text>
          <Text
            testID="intake-paid-through"
            variant="heading"
            tone={cover.paidThrough < today ? 'danger' : 'brand'}
          >
            {format.day(cover.paidThrough)}
          </Text>
        </>
      ) : null}
      {isKnown && late ? (
        <Notice testID="intake-gap" tone="warning" text={t('intake.gap', { day: format.day(late.paidOn) })} />
      ) : null}
    </Card>
  );
}
