import { papersAtHand } from '../../../domain/documents/atHand.js';
import { currentDocument, OTHER_TYPES, paperSummary, specOf } from '../../../domain/documents/index.js';
import { currentReceipts } from '../../../domain/payments/receipts.js';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { russianName } from '../../../domain/russian/index.js';
import { Icon, Row, Text, Touchable } from '../../components/kit';

const OTHERS_SHOWN = OTHER_TYPES.filter((type) => !specOf({ type }).isPrivate);

/** Each has a `document`, or else `receipts`, which follow the patent. */
export function tabsOf(situation, pages) {
  const others = OTHERS_SHOWN.flatMap((type) => currentDocument(situation, type) ?? []);
  const tabs = [...papersAtHand({ ...situation, pages }), ...others].map((document) => ({
    name: document.type,
    label: specOf(document).shortNameRu ?? russianName(document),
    isExpired: paperSummary(document, situation).status === 'expired',
    document,
  }));
  const receipts = currentReceipts(situation);
  if (receipts.length === 0) return tabs;
  const afterPatent = tabs.findIndex(({ name }) => name === 'patent') + 1 || tabs.length;
  tabs.splice(afterPatent, 0, { name: 'receipts', label: COPY_WORDS.receipts, receipts });
  return tabs;
}

function PaperTab({ tab: { name, label, isExpired }, isShown, onPress }) {
  const tone = isShown ? 'onBrand' : 'brand';
  return (
    <Touchable testID={`show-${name}`} role="tab" aria-selected={isShown} onPress={onPress}>
      <Row
        minHeight={44}
        gap="$xs"
        paddingHorizontal={10}
        borderRadius="$pill"
        backgroundColor={isShown ? '$brand' : '$brandTint'}
      >
        {isExpired ? <Icon name="alert" tone={tone} size={16} /> : null}
        <Text variant="caption" fontFamily="$heading" tone={tone}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function PaperTabs({ tabs, shown, onChoose }) {
  return (
    <Row role="tablist" flexWrap="wrap" gap="$xs">
      {tabs.map((tab) => (
        <PaperTab key={tab.name} tab={tab} isShown={tab === shown} onPress={() => onChoose(tab.name)} />
      ))}
    </Row>
  );
}
