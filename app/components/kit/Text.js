import { isWeb, Text as TamaguiText } from '@tamagui/core';
import { typeScale } from '../../theme/typeScale';
import { inLanguage, useAnnouncement } from './screenReader';

const bold = (size, role) => ({ ...size, fontFamily: '$heading', role });
const VARIANTS = {
  ...typeScale,
  title: bold(typeScale.title, 'heading'),
  heading: bold(typeScale.heading, 'heading'),
  subheading: bold(typeScale.subheading, 'heading'),
  label: bold(typeScale.body),
  ring: bold(typeScale.ring),
};

function AnnouncedText(props) {
  useAnnouncement(props.children);
  return <TamaguiText {...props} />;
}

/** `lang` names a language other than the app's. Text with the role `alert` or `status` is read out. */
export function Text({ variant = 'body', tone, lang, level = variant === 'title' ? 1 : 2, ...rest }) {
  const { maxFontSizeMultiplier, ...props } = { ...VARIANTS[variant], ...rest };
  const Element = props.role === 'alert' || props.role === 'status' ? AnnouncedText : TamaguiText;
  return (
    <Element
      fontFamily="$body"
      color={`$${tone ?? 'text'}`}
      flexShrink={1}
      textAlign="left"
      {...(isWeb ? props.role === 'heading' && { 'aria-level': level } : { maxFontSizeMultiplier })}
      {...(lang && inLanguage(lang))}
      {...props}
    />
  );
}
