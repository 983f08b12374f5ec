import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { withoutInvisible } from '../../../domain/typing.js';
import { CONTROL_HEIGHT, fontFamilies, radius } from '../../theme/metrics';
import { typeScale } from '../../theme/typeScale';
import { useColors } from '../../theme/useColors';
import { FieldBox, FieldFrame, IconButton } from './FieldFrame';
import { Stack } from './layout';
import { describedBy } from './screenReader';

export function TextField({
  label,
  hint,
  picture,
  error: ownError,
  warning: ownWarning,
  value,
  onChange,
  onFocus,
  onBlur,
  secret,
  accessory,
  ...input
}) {
  const { t } = useTranslation();
  // Keyboards add a space after a word, and in a hidden password nobody sees it.
  const straySpace = secret && value && value !== withoutInvisible(value).trim() && t('common.straySpace');
  const error = ownError && straySpace ? `${ownError} ${straySpace}` : ownError;
  const warning = straySpace || ownWarning;
  const colors = useColors();
  const [revealed, setRevealed] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const noting = (hasFocus, listener) => (event) => {
    setFocused(hasFocus);
    listener?.(event);
  };
  const id = useId();
  const problem = error || warning;
  return (
    <FieldFrame {...{ id, label, hint, picture, error, warning }}>
      <FieldBox invalid={error} isFocused={isFocused}>
        <Stack flex={1} style={!input.multiline && styles.apart}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            {...describedBy(`${id}-${problem ? 'problem' : 'hint'}`, problem || hint)}
            maxFontSizeMultiplier={typeScale.large.maxFontSizeMultiplier}
            value={String(value ?? '')}
            onChangeText={onChange}
            onFocus={noting(true, onFocus)}
            onBlur={noting(false, onBlur)}
            secureTextEntry={secret && !revealed}
            autoCapitalize={secret ? 'none' : undefined}
            autoCorrect={false}
            placeholderTextColor={colors.muted}
            style={[styles.input, !input.multiline && styles.contained, { color: colors.text }]}
            {...input}
          />
        </Stack>
        {secret ? (
          <IconButton
            icon={revealed ? 'eyeOff' : 'eye'}
            label={t(revealed ? 'common.hide' : 'common.show')}
            onPress={() => setRevealed(!revealed)}
          />
        ) : (
          accessory
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A browser lays out the whole page at each key, unless the input has a fixed size and is no flex item.
  apart: Platform.select({ web: { display: 'block' }, default: {} }),
  contained: Platform.select({
    web: { contain: 'strict', display: 'block', height: typeScale.large.lineHeight, width: '100%' },
    default: {},
  }),
  input: {
    borderRadius: radius.input,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.large.fontSize,
    minHeight: CONTROL_HEIGHT,
    minWidth: 0,
    // The box shows the focus. A browser's own ring can be amber, which reads as a warning.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 12,
  },
});
