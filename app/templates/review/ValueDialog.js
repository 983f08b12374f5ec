import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { splitSeries } from '../../../domain/documents/index.js';
import { moneyText } from '../../../domain/intake/money.js';
import { ZoomablePage } from '../../components/gestures';
import { Dialog, PillButton, Row, Scroller, Stack } from '../../components/kit';
import { PageStage } from '../../components/pages/PageStage';
import { PageTurner } from '../../components/pages/PageTurner';
import { fieldLabel } from '../../components/papers/wording';
import { ValueInput } from '../ValueInput';

const PICKED = ['choice', 'region', 'country'];

function Entry({ row, sheets, text, isLast, onChange, onDone }) {
  const { t, i18n } = useTranslation();
  const { field, source, problem, warning } = row;
  const [index, setIndex] = useState(Math.max(0, sheets.indexOf(source?.sheet)));
  const sheet = sheets[index] ?? sheets[0];
  const turn = (step) => sheets[index + step] && setIndex(index + step);
  const label = fieldLabel(t, field);
  // The Russian caption is what to look for in the picture.
  const isCaptioned = i18n.language !== 'ru' && field.input !== 'months';

  function change(value) {
    onChange(value);
    if (PICKED.includes(field.input)) onDone();
  }

  return (
    <>
      <Stack flexGrow={1} minHeight={120} borderRadius="$true" overflow="hidden">
        <PageStage>
          {(box) => (
            <ZoomablePage
              key={sheet.imageId}
              page={sheet}
              box={box}
              focus={(sheet === source?.sheet && source.box) || { x: 0, y: 0, width: 1, height: 0 }}
              label={t('pages.position', { number: index + 1, total: sheets.length })}
              onSwipe={turn}
            />
          )}
        </PageStage>
      </Stack>
      <Scroller style={styles.input}>
        <ValueInput
          testID={`value-input-${field.name}`}
          {...{ field, warning }}
          error={problem}
          label={isCaptioned ? `${label} · ${field.labelRu}` : label}
          value={text}
          autoFocus
          onChange={change}
          onSubmitEditing={onDone}
        />
      </Scroller>
      <Row gap="$sm">
        {sheets.length > 1 ? <PageTurner index={index} total={sheets.length} onTurn={turn} /> : null}
        <Stack flex={1}>
          <PillButton
            testID="value-done"
            label={t(isLast ? 'common.done' : 'common.next')}
            onPress={onDone}
          />
        </Stack>
      </Row>
    </>
  );
}

/** Types the row `name` with its paper in view, and goes on to each further one that is empty. */
export function ValueDialog({ type, name, rows, sheets, typed = {}, onType, onOpen }) {
  const { t } = useTranslation();
  const at = rows.findIndex(({ field }) => field.name === name);
  const row = rows[at];
  const next = rows.slice(at + 1).find(({ value }) => value === '');
  const untouched = row.field.input === 'money' && row.value ? moneyText(row.value) : String(row.value);

  function done() {
    const split = ['series', 'number'].includes(name) && splitSeries(type, typed);
    if (split) onType(split);
    onOpen(next?.field.name ?? null);
  }

  return (
    <Dialog tall title={t('intake.typeTitle')} onClose={() => onOpen(null)}>
      <Entry
        key={name}
        {...{ row, sheets }}
        text={typed[name] ?? untouched}
        isLast={!next}
        onChange={(text) => onType({ [name]: text })}
        onDone={done}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 0 } });
