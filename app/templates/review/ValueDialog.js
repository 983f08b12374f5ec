import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { splitSeries } from '../../../domain/documents/index.js';
import { moneyText } from '../../../domain/intake/money.js';
import { typedProblem } from '../../../domain/intake/rows.js';
import { ZoomablePage } from '../../components/gestures';
import { Dialog, PillButton, Row, Scroller, Stack } from '../../components/kit';
import { PageStage } from '../../components/pages/PageStage';
import { PageTurner } from '../../components/pages/PageTurner';
import { fieldLabel } from '../../components/papers/wording';
import { useToday } from '../../hooks/situation/useToday';
import { ValueInput } from '../ValueInput';

const PICKED = ['choice', 'region', 'country'];

const TOP_OF_PAGE = { x: 0, y: 0, width: 1, height: 0 };

const textOf = ({ field, value, problem }) =>
  field.input === 'money' && value && !problem ? moneyText(value) : String(value);

/**
 * Types the row `name` with its paper in view, and goes on to each further one that is empty. The text is handed
 * over when the row is left, so that a keystroke does not draw the whole review.
 */
export function ValueDialog({ type, name, rows, sheets, onType, onOpen }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const [texts, setTexts] = useState({});
  const at = rows.findIndex(({ field }) => field.name === name);
  const { field, source, problem, warning } = rows[at];
  const next = rows.slice(at + 1).find(({ value }) => value === '');

  const [index, setIndex] = useState(Math.max(0, sheets.indexOf(source?.sheet)));
  const sheet = sheets[index] ?? sheets[0];
  const turn = (step) => sheets[index + step] && setIndex(index + step);

  function leave(text, nextName = null) {
    const split = ['series', 'number'].includes(name) && splitSeries(type, { [name]: text });
    if (text !== undefined) onType(split || { [name]: text });
    onOpen(nextName);
  }

  function change(text) {
    setTexts({ ...texts, [name]: text });
    if (PICKED.includes(field.input)) leave(text, next?.field.name);
  }

  const isTouched = name in texts;
  const error = isTouched ? typedProblem(field, texts[name], today) : problem;
  const done = () => (isTouched && error ? Keyboard.dismiss() : leave(texts[name], next?.field.name));
  // The Russian caption is what to look for in the picture.
  const isCaptioned = i18n.language !== 'ru' && field.input !== 'months';
  return (
    <Dialog tall title={t('intake.typeTitle')} onClose={() => leave(texts[name])}>
      <Stack flexGrow={1} minHeight={96} borderRadius="$true" overflow="hidden">
        <PageStage>
          {(box) => (
            <ZoomablePage
              key={`${name} ${sheet.imageId}`}
              page={sheet}
              box={box}
              focus={(sheet === source?.sheet && source.box) || TOP_OF_PAGE}
              label={t('pages.position', { number: index + 1, total: sheets.length })}
              onSwipe={turn}
            />
          )}
        </PageStage>
      </Stack>
      <Scroller style={styles.input}>
        <ValueInput
          key={name}
          testID={`value-input-${name}`}
          {...{ field, error }}
          warning={!isTouched && warning}
          label={[fieldLabel(t, field), isCaptioned && field.labelRu].filter(Boolean).join(' · ')}
          value={texts[name] ?? textOf(rows[at])}
          autoFocus
          onChange={change}
          onSubmitEditing={done}
        />
      </Scroller>
      <Row gap="$sm">
        {sheets.length > 1 ? <PageTurner index={index} total={sheets.length} onTurn={turn} /> : null}
        <Stack flex={1}>
          <PillButton testID="value-done" label={t(next ? 'common.next' : 'common.done')} onPress={done} />
        </Stack>
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 0 } });
