import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

/** A stamped sheet, a card and a till receipt inside a scanner's corner marks. */
export function PileDrawing() {
  const { card, outline, accent, brand, brandTint, link } = useColors();
  const paper = { fill: card, stroke: outline, strokeWidth: 1 };
  return (
    <Svg
      aria-hidden
      width="100%"
      height={112}
      viewBox="0 0 220 112"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <G transform="rotate(-8 60 54)">
        <Rect x={30} y={14} width={58} height={80} rx={4} {...paper} />
        <Path d="M40 28h38M40 37h38M40 46h24" stroke={outline} strokeWidth={2} />
        <Circle cx={49} cy={74} r={10} stroke={link} strokeWidth={2} />
      </G>
      <G transform="rotate(8 166 54)">
        <Path d="M144 14h44v80l-5.5-4-5.5 4-5.5-4-5.5 4-5.5-4-5.5 4-5.5-4-5.5 4z" {...paper} />
        <Path d="M152 27h28M152 36h18M152 45h28M166 76h14" stroke={outline} strokeWidth={2} />
      </G>
      <Rect x={69} y={42} width={84} height={54} rx={6} fill={brandTint} stroke={brand} strokeWidth={1.5} />
      <Circle cx={89} cy={62} r={7} fill={brand} />
      <Path d="M77 85a12 12 0 0 1 24 0z" fill={brand} />
      <Path d="M110 58h33M110 69h33M110 80h20" stroke={brand} strokeWidth={3} />
      <Path d="M12 20V3h18M190 3h18v17M208 92v17h-18M30 109H12V92" stroke={accent} strokeWidth={4} />
    </Svg>
  );
}
