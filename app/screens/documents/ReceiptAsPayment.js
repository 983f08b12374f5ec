import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useReceiptMove } from '../../hooks/intake/useReceiptMove';
import { useAttempt } from '../../hooks/useAttempt';

/** A patent's receipt belongs to its payment. This takes one that was saved as a plain paper there. */
export function ReceiptAsPayment({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [attempt, busy] = useAttempt();
  const move = useReceiptMove(document);
  return move ? (
    <PillButton
      testID="document-asPayment"
      variant="outline"
      icon="wallet"
      label={t('intake.asPayment')}
      busy={busy}
      onPress={async () => (await attempt(move)) && navigation.replace('AddPapers')}
    />
  ) : null;
}
