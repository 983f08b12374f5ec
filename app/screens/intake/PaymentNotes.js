import { useTranslation } from 'react-i18next';
import { CheckRow, Text } from '../../components/kit';
import { ReceiptWarnings } from '../../components/pages/ReceiptWarnings';
import { useFormat } from '../../hooks/useFormat';
import { MonthsQuestion } from './MonthsQuestion';
import { YesOrNo } from './YesOrNo';

const PAYEE_CAPTIONS = {
  Name: 'Получатель',
  PayeeINN: 'ИНН получателя',
  KPP: 'КПП',
  BankName: 'Банк',
  BIC: 'БИК',
  CorrespAcc: 'Счёт банка',
  PersonalAcc: 'Счёт получателя',
};

/** All else that will be saved, under the captions that the paper itself has. */
function particularsOf({ payment, slip }) {
  if (payment)
    return [payment.paidTime, payment.operationId && `№\u00a0${payment.operationId}`]
      .filter(Boolean)
      .join(' · ');
  const payee = Object.entries(slip.payee).map(([key, value]) => `${PAYEE_CAPTIONS[key]}: ${value}`);
  return [slip.kbk && `КБК: ${slip.kbk}`, ...payee].filter(Boolean).join('\n');
}

/** What follows a receipt's or a slip's values: its warnings, its questions, and why it may not count. */
export function PaymentNotes({ item, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { warnings, read, question, twin, needsMonths, keptBecause, answers, slip, patent } = item;
  const particulars = particularsOf(item);
  const outcome = keptBecause ? `kept.${keptBecause}` : slip && 'slipUse';
  const isInDoubt = warnings.length > 0 || needsMonths || answers.isForPatent !== undefined;
  return (
    <>
      {particulars ? (
        <Text variant="caption" tone="muted" lang="ru">
          {particulars}
        </Text>
      ) : null}
      <ReceiptWarnings {...{ warnings, read }} />
      {question === 'isRepeat' ? (
        <YesOrNo
          testID="item-repeat"
          label={t('intake.repeat.question', { day: format.day(twin.paidOn) })}
          yes={{ label: t('intake.repeat.yes') }}
          no={{ label: t('intake.repeat.no') }}
          value={answers.isRepeat}
          onChange={(isRepeat) => onAnswer({ isRepeat })}
        />
      ) : null}
      {isInDoubt && (slip || patent) ? (
        <CheckRow
          testID="item-forPatent"
          label={t('intake.isForPatent')}
          value={keptBecause !== 'notForPatent'}
          onChange={(isForPatent) => onAnswer({ isForPatent })}
        />
      ) : null}
      {needsMonths ? <MonthsQuestion {...{ item, onAnswer }} /> : null}
      {outcome ? (
        <Text testID="item-outcome" variant="caption" tone="muted" paddingBottom="$sm">
          {t(`intake.${outcome}`)}
        </Text>
      ) : null}
    </>
  );
}
