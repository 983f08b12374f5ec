// Plain elements with one class each, which take a fraction of the time of react-native-web's components.
import { stylePropsUnitless } from '@tamagui/core';
import { DIMMED } from '../../theme/metrics';

const BASE_RULES = `
.box, .text { box-sizing: border-box; border: 0 solid }
.box { display: flex; flex-direction: column; flex-shrink: 0; min-width: 0; min-height: 0 }
.text { overflow-wrap: break-word; white-space: pre-wrap }
.text > .text { white-space: inherit }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; max-width: 100%; overflow: hidden }
.button {
  position: relative; align-items: stretch; margin: 0; padding: 0; background: none; color: inherit;
  font: inherit; text-align: inherit; cursor: pointer; touch-action: manipulation
}
.button:active, .button:disabled { opacity: ${DIMMED} }
.button:disabled { cursor: default }`;

const styleElement = document.head.appendChild(document.createElement('style'));
styleElement.textContent = BASE_RULES;
const classesByStyle = new Map();

function declaration([property, value]) {
  if (property === 'flex') return `flex: ${value} 1 0px`;
  const name = property
    .replace('Horizontal', 'Inline')
    .replace('Vertical', 'Block')
    .replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  return `${name}: ${value}${typeof value === 'number' && !(property in stylePropsUnitless) ? 'px' : ''}`;
}

function classOf(style) {
  if (!classesByStyle.has(style)) {
    const { sheet } = styleElement;
    const name = `s${classesByStyle.size}`;
    sheet.insertRule(`.${name} {${Object.entries(style).map(declaration).join(';')}}`, sheet.cssRules.length);
    classesByStyle.set(style, name);
  }
  return classesByStyle.get(style);
}

export const boxElement = (style, { testID, accessible: _, ...props }) => (
  <div className={`box ${classOf(style)}`} data-testid={testID} {...props} />
);

export const textElement = (style, { testID, numberOfLines, ...props }) => (
  <span
    className={`${numberOfLines ? 'text clamped' : 'text'} ${classOf(style)}`}
    style={numberOfLines ? { WebkitLineClamp: numberOfLines } : undefined}
    data-testid={testID}
    {...props}
  />
);

export function buttonElement(style, { testID, onPress, ...props }) {
  function onClick(event) {
    // As on a phone, only the innermost control is pressed.
    event.stopPropagation();
    onPress(event);
  }
  return (
    <button
      type="button"
      className={`box button ${classOf(style)}`}
      data-testid={testID}
      aria-disabled={props.disabled ? true : undefined}
      onClick={onClick}
      {...props}
    />
  );
}
