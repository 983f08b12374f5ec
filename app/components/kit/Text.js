import { isWeb } from '@tamagui/core';
import { typeScale } from '../../theme/typeScale';
import { textElement } from './elements';
import { inLanguage, useAnnouncement } from './screenReader';
import { useStyleProps } from './styleProps';

const variantOf = ({ maxFontSizeMultiplier, ...size }, fontFamily, role) => ({
  ...size,
  ...(!isWeb && { maxFontSizeMultiplier }),
  fontFamily,
  role,
  flexShrink: 1,
  textAlign: 'left',
});
const bold = (size, role) => variantOf(size, '$heading', role);
const VARIANTS = {
  ...Object.fromEntries(Object.entries(typeScale).map(([name, size]) => [name, variantOf(size, '$body')])),
  title: bold(typeScale.title, 'heading'),
  heading: bold(typeScale.heading, 'heading'),
  subheading: bold(typeScale.subheading, 'heading'),
  label: bold(typeScale.body),
  ring: bold(typeScale.ring),
};

function Announced({ text, children }) {
  useAnnouncement(text);
  return children;
}

/** `lang` names a language other than the app's. Text with the role `alert` or `status` is read out. */
export function Text({ variant = 'body', tone, lang, level = variant === 'title' ? 1 : 2, ...rest }) {
  const [style, props] = useStyleProps({
    ...VARIANTS[variant],
    color: `$${tone ?? 'text'}`,
    ...(lang && inLanguage(lang)),
    ...rest,
  });
  const { role, children } = props;
  const element = textElement(style, isWeb && role === 'heading' ? { 'aria-level': level, ...props } : props);
  return role === 'alert' || role === 'status' ? <Announced text={children}>{element}</Announced> : element;
}
