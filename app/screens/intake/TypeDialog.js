import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES } from '../../../domain/documents/index.js';
import { Dialog, ListRow, PillButton, Scroller, Text } from '../../components/kit';
import { russianName } from '../../components/papers/wording';
import { StoredImage } from '../../components/StoredImage';
import { useAttempt } from '../../hooks/useAttempt';
import { typeIcon, typeTitle } from './wording';

/** Says what an item is: a type of paper, a page of one of its neighbours, or nothing to keep. */
export function TypeDialog({ item, review: { items }, actions, onClose }) {
  const { t } = useTranslation();
  const [attempt] = useAttempt();
  const known = items.filter(
    (each) => each === item || (['paper', 'receipt'].includes(each.kind) && !each.isUnknown),
  );
  const neighbours = [known[known.indexOf(item) - 1], known[known.indexOf(item) + 1]].filter(Boolean);
  const closing = (action) => () => {
    onClose();
    attempt(action);
  };
  const typeRow = (type, nameRu) => (
    <ListRow
      key={type}
      testID={`type-${type}`}
      icon={typeIcon(type)}
      title={typeTitle(t, type)}
      subtitle={nameRu}
      subtitleLang="ru"
      onPress={closing(() => actions.chooseType(item, type))}
    />
  );
  return (
    <Dialog title={t('intake.whatIsIt')} onClose={onClose}>
      <Scroller>
        {neighbours.map((other) => (
          <ListRow
            key={other.id}
            testID={`pageOf-${other.type}`}
            leading={
              <StoredImage
                thumbnail
                imageId={other.sheets[0].imageId}
                width={40}
                height={48}
                borderRadius="$input"
              />
            }
            title={t('intake.pageOf')}
            onPress={closing(() => actions.joinTo(item, other))}
          >
            <Text variant="caption" tone="muted">
              {typeTitle(t, other.type)}
            </Text>
          </ListRow>
        ))}
        {DOCUMENT_TYPES.map((type) => typeRow(type, russianName(t, { type })))}
        {typeRow('paymentSlip')}
      </Scroller>
      <PillButton
        testID="item-discard"
        variant="danger"
        label={t('intake.leaveOut')}
        onPress={closing(() => actions.discard([item]))}
      />
    </Dialog>
  );
}
