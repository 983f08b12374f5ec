import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../kit';

/** "2 / 3" between two arrows. `onTurn` gets -1 or 1. */
export function PageTurner({ index, total, onTurn }) {
  const { t } = useTranslation();
  const arrow = (name, step, icon) => (
    <IconButton
      testID={`turn-${name}`}
      icon={icon}
      label={t(`pages.${name}`)}
      isRepeatable
      disabled={index + step < 0 || index + step >= total}
      onPress={() => onTurn(step)}
    />
  );
  return (
    <Row justifyContent="center">
      {arrow('previous', -1, 'chevronLeft')}
      <Text variant="label">{`${index + 1} / ${total}`}</Text>
      {arrow('next', 1, 'chevronRight')}
    </Row>
  );
}
