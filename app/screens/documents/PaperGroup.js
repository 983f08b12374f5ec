import { isOtherPaper, isReplaced } from '../../../domain/documents/index.js';
import { Card, Stack, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { Deferred } from '../../templates/Deferred';
import { DocumentRow } from './DocumentRow';

/** A titled card of rows, one for each of `summaries`. */
export function PaperGroup({ testID, title, summaries, facts, children }) {
  const go = useGo();
  // One of the eight in use is opened by its type, so that a renewal under way comes back with it.
  const ownId = ({ document }) =>
    document && (isOtherPaper(document) || isReplaced(facts, document)) ? document.id : undefined;
  return (
    <Stack testID={testID} gap="$sm">
      <Text variant="subheading">{title}</Text>
      <Card>
        <Deferred after={2}>
          {summaries.map((summary, index) => {
            const id = ownId(summary);
            return (
              <DocumentRow
                key={id ?? summary.type}
                testID={`document-${id ?? summary.type}`}
                {...{ summary, facts }}
                isRuledOff={index > 0}
                onPress={() => go('DocumentEdit', { type: summary.type, id })}
              />
            );
          })}
          {children}
        </Deferred>
      </Card>
    </Stack>
  );
}
