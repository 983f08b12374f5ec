import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stripOf } from '../../../domain/scan/index.js';
import { Card, CheckRow, Icon, IconButton, PillButton, Row, Stack, Text } from '../../components/kit';
import { fieldLabel } from '../../components/papers/wording';
import { ValueInput } from '../../templates/ValueInput';
import { MarkedValue } from './MarkedValue';
import { PhotoStrip, STRIP_HEIGHT } from './PhotoStrip';

const LOOKS = {
  sure: { icon: 'check', tone: 'brand' },
  compare: { icon: 'eye', tone: 'warning' },
  repaired: { icon: 'eye', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
  unread: { icon: 'info', tone: 'muted' },
  waiting: { icon: 'clock', tone: 'muted' },
  kept: { icon: 'user', tone: 'muted' },
  typed: { icon: 'edit', tone: 'muted' },
  emptied: { icon: 'edit', tone: 'muted' },
  accepted: { icon: 'alert', tone: 'warning' },
};
// The reasons that tell the worker what to look for, the most telling first.
const EXPLAINED = ['impossibleDate', 'checkDigit', 'truncated', 'unusual', 'printDiffers', 'conflict'];

function reasonOf({ state, reading }) {
  if (state === 'repaired') return state;
  const isInDoubt = state === 'failed' || state === 'compare';
  return isInDoubt && EXPLAINED.find((code) => reading.reasons?.includes(code));
}

function StateLine({ state, testID }) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[state];
  return (
    <Row testID={testID} gap="$xs" maxWidth="100%">
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="caption" tone={tone}>
        {t(`scan.states.${state}`)}
      </Text>
    </Row>
  );
}

function Source({ row: { name, field, reading }, page }) {
  const { t } = useTranslation();
  const strip = page && stripOf(reading, page.cells);
  // The strip's place is held while the page is being straightened, so that nothing moves under a thumb.
  if (!strip && !(page === undefined && reading?.span)) return null;
  return (
    <Row minHeight={STRIP_HEIGHT} gap="$sm" flexWrap="wrap">
      {strip ? <PhotoStrip testID={`scan-strip-${name}`} page={page} {...strip} /> : null}
      {strip && field.input === 'date' && reading.span ? (
        <Text variant="caption" tone="muted">
          {t('scan.review.yearFirst')}
        </Text>
      ) : null}
      {strip && reading.printed ? (
        <PhotoStrip testID={`scan-printed-${name}`} page={page} {...stripOf(reading.printed)} />
      ) : null}
    </Row>
  );
}

/** One field under its piece of the photo. `typed` is the worker's own text for it, if there is any. */
export function ReviewRow({ row, page, valueText, isWaiting, typed, onType, onAccept }) {
  const { t } = useTranslation();
  const { name, field, value, state, offer, blocks } = row;
  const label = fieldLabel(t, field);
  const [wasTapped, setTapped] = useState(false);
  const [isOpen, setOpen] = useState(false);
  const needsWork = blocks || (state === 'unread' && field.required);
  if (needsWork && !isOpen) setOpen(true);

  const reason = reasonOf(row);
  const showsValue = !isOpen || row.marked.length > 0;

  function edit() {
    // From here on the field is the worker's: a suggestion that comes later is only offered.
    onType(typed ?? value);
    setTapped(true);
    setOpen(true);
  }

  return (
    <Card
      testID={`scan-row-${name}`}
      tone={state === 'failed' ? 'danger' : undefined}
      paddingVertical={12}
      gap={isOpen ? '$sm' : '$xs'}
    >
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <StateLine
          testID={`scan-state-${name}`}
          state={isWaiting && state === 'unread' ? 'waiting' : state}
        />
      </Row>
      <Row>
        <Stack flex={1} gap="$xs">
          <Source row={row} page={page} />
          {showsValue ? <MarkedValue testID={`scan-value-${name}`} row={row} valueText={valueText} /> : null}
        </Stack>
        {isOpen ? null : (
          <IconButton
            testID={`scan-edit-${name}`}
            icon="edit"
            label={t('scan.review.edit', { label })}
            onPress={edit}
          />
        )}
      </Row>
      {reason ? <Text variant="caption">{t(`scan.reasons.${reason}`)}</Text> : null}
      {offer ? (
        <PillButton
          testID={`scan-offer-${name}`}
          variant="outline"
          label={t('scan.review.use', { value: valueText(field, offer) })}
          onPress={() => onType(offer)}
        />
      ) : null}
      {isOpen ? (
        <ValueInput
          testID={`scan-input-${name}`}
          field={field}
          error={row.error}
          warning={row.warning}
          label={t('scan.review.asPrinted', { label })}
          value={typed ?? value}
          autoFocus={wasTapped}
          onChange={onType}
        />
      ) : null}
      {state === 'failed' || state === 'accepted' ? (
        <CheckRow
          testID={`scan-accept-${name}`}
          label={t(value === '' ? 'scan.review.leaveEmpty' : 'scan.review.accept')}
          value={state === 'accepted'}
          onChange={onAccept}
        />
      ) : null}
    </Card>
  );
}
