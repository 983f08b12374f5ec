import { getVariableValue, stylePropsText, tokenCategories } from '@tamagui/core';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import tamaguiConfig from '../../../tamagui.config';
import { ThemeNameContext } from '../../theme/useColors';

const stylesByKey = new Map();

function tokenOf(property, name, themeName) {
  const { themes, tokensParsed, fontsParsed } = tamaguiConfig;
  if (property in tokenCategories.color) return themes[themeName][name.slice(1)];
  if (property === 'fontFamily') return fontsParsed[name].family;
  return tokensParsed[property in tokenCategories.radius ? 'radius' : 'space'][name];
}

function resolvedStyle(props, themeName) {
  const style = {};
  for (const [property, value] of Object.entries(props)) {
    if (!(property in stylePropsText) || value === undefined) continue;
    style[property] = value?.[0] === '$' ? getVariableValue(tokenOf(property, value, themeName)) : value;
  }
  return style;
}

/**
 * Splits Tamagui's style props, such as `gap="$sm"`, from the others, and gives `[style, others]`. A Tamagui
 * component works this out at every render. Here equal props share one style, which is worked out once.
 */
export function useStyleProps(given) {
  const props = given.style ? { ...given, ...StyleSheet.flatten(given.style) } : given;
  const themeName = useContext(ThemeNameContext);
  const others = {};
  let key = themeName;
  for (const name in props) {
    if (name in stylePropsText) key += `;${name}:${props[name]}`;
    else if (name !== 'style') others[name] = props[name];
  }
  if (!stylesByKey.has(key)) stylesByKey.set(key, resolvedStyle(props, themeName));
  return [stylesByKey.get(key), others];
}
