import { createContext, useContext } from 'react';
import { splitAtWords } from '../../../../domain/exam/glossary.js';
import { Stack, Text } from '../../../components/kit';
import { useColors } from '../../../theme/useColors';
import { Word } from './Word';

/** `{words, lookUp(words)}` where words may be looked up, and otherwise null. */
export const LookUpContext = createContext(null);

/** Russian whose words can be tapped for their meaning, over its `translation` if it has one. */
export function RussianText({ children: text, translation, testID, ...rest }) {
  const glossary = useContext(LookUpContext);
  const colors = useColors();
  const tappable = (piece, index) =>
    index % 2 === 0 ? (
      piece
    ) : (
      <Word
        key={index}
        highlight={glossary.words?.includes(piece) ? colors.mutedTint : undefined}
        onPress={() => glossary.lookUp([piece])}
      >
        {piece}
      </Word>
    );
  const russian = (
    <Text lang="ru" testID={testID} {...rest}>
      {glossary ? splitAtWords(text).map(tappable) : text}
    </Text>
  );
  if (!translation || translation === text) return russian;
  return (
    <Stack gap={2}>
      {russian}
      <Text
        testID={testID && `${testID}-translation`}
        variant={rest.variant === 'caption' ? 'caption' : 'body'}
        tone="link"
      >
        {translation}
      </Text>
    </Stack>
  );
}
