import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { viewfinder } from '../../theme/palette';

// A head and shoulders, in the photo's own millimetres.
const OUTLINE = 'M15 4a9.5 13 0 0 1 0 26a9.5 13 0 0 1 0-26M0 39q3-4 10-5.5M30 39q-3-4-10-5.5';

/** Fills its parent. A light line on a dark one shows against any wall. */
export function HeadOutline() {
  return (
    <Svg aria-hidden viewBox="0 0 30 40" width="100%" height="100%" style={styles.over}>
      <G fill="none">
        <Path d={OUTLINE} stroke={viewfinder.mask} strokeWidth={0.5} />
        <Path d={OUTLINE} stroke={viewfinder.ink} strokeWidth={0.25} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ over: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 } });
