import { isOtherDocument } from '../../../domain/documents/index.js';
import { Stack, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { Deferred } from '../../templates/Deferred';
import { PaperCard } from './PaperCard';
import { TrashedPaper } from './TrashedPaper';

// One of the eight in use is opened by its type, so that a renewal under way comes back with it.
const ownId = ({ document, isInUse }) =>
  document && (isOtherDocument(document) || !isInUse) ? document.id : undefined;

/** A card for each of `summaries` under a title. Each `trashed` paper follows the last card of its type. */
export function PaperGroup({ testID, title, summaries, trashed, situation, children }) {
  const go = useGo();
  const types = summaries.map(({ type }) => type);
  const trashedAfter = (index) =>
    trashed
      .filter(({ type }) => types.lastIndexOf(type) === index)
      .map((document) => <TrashedPaper key={document.id} document={document} />);
  function cardOf(summary) {
    const id = ownId(summary);
    return (
      <PaperCard
        key={id ?? summary.type}
        testID={`document-${id ?? summary.type}`}
        {...{ summary, situation }}
        onPress={() => go('DocumentEdit', { type: summary.type, id })}
      />
    );
  }
  return (
    <Stack testID={testID} gap={12}>
      <Text variant="subheading">{title}</Text>
      <Deferred after={2}>
        {summaries.flatMap((summary, index) => [cardOf(summary), ...trashedAfter(index)])}
        {trashedAfter(-1)}
        {children}
      </Deferred>
    </Stack>
  );
}
