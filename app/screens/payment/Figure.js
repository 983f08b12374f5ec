import { Row, Text } from '../../components/kit';

/** A caption and its value on one line, or on two when they don't fit. */
export function Figure({ label, value, variant = 'body', lang, testID }) {
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
      <Text tone="muted" lang={lang}>
        {label}
      </Text>
      <Text testID={testID} variant={variant} lang={lang} marginLeft="auto" maxWidth="100%">
        {value}
      </Text>
    </Row>
  );
}
