import { useTranslation } from 'react-i18next';
import { paidMonths, patentNumberOf } from '../../../domain/patent/index.js';
import { Card, ListRow, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { Figure } from './Figure';
import { PayByLine } from '../../components/situation/PayByLine';

/** The paid-through day with the sum behind it, so that a month counted twice can be seen. */
export function CoverCard({ patent, cover, situation: { payments } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { total, ...parts } = paidMonths(patent, payments);
  const isLapsed = cover.standing !== 'paid';
  const isPending = payments.some(({ state }) => state === 'pending');
  return (
    <Card>
      <Text testID="payment-paid-through" variant="subheading" tone={isLapsed ? 'danger' : 'text'}>
        {t(`documents.expiry.${isLapsed ? 'ended' : 'paidThrough'}`, { day: format.day(cover.paidThrough) })}
      </Text>
      {isLapsed || isPending || cover.monthsLeft === 0 ? null : <PayByLine day={cover.payBy} />}
      <Stack
        testID="payment-parts"
        borderTopWidth={1}
        borderBottomWidth={1}
        borderColor="$line"
        paddingVertical="$sm"
        gap={2}
      >
        <Figure
          testID="months-total"
          variant="label"
          label={t('payment.parts.total')}
          value={t('payment.ofTwelve', { total })}
        />
        {Object.entries(parts)
          .filter(([, months]) => months > 0)
          .map(([name, months], index) => (
            <Figure
              key={name}
              testID={`months-${name}`}
              label={t(`payment.parts.${name}`)}
              value={index > 0 ? `+ ${months}` : months}
            />
          ))}
      </Stack>
      <ListRow
        testID="payment-patent"
        title={t('payment.patent', { number: patentNumberOf(patent) })}
        subtitle={format.region(patent.fields.region)}
        onPress={() => go('DocumentEdit', { type: 'patent' })}
      />
    </Card>
  );
}
