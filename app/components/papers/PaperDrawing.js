import { memo } from 'react';
import { palette, paperHues, paperInks } from '../../theme/palette';
import { Path, Rect, Svg } from '../kit/svg';
import { CANVAS, sideWith } from './drawings';

const VIEW_BOX = `0 0 ${CANVAS.width} ${CANVAS.height}`;
// Paper is white in the dark theme too.
const MARKER = {
  fill: palette.light.accent,
  fillOpacity: 0.3,
  stroke: palette.light.brand,
  strokeWidth: 1.5,
};

/** A sketch of a paper by its spec's `look`, with one `place` marked if that is given. */
export const PaperDrawing = memo(function PaperDrawing({ look, place, width = CANVAS.width }) {
  const { edge, text, thin, solid, mark } = sideWith(look.drawing, place);
  const ink = paperHues[look.hue];
  return (
    <Svg aria-hidden viewBox={VIEW_BOX} width={width} height={(width * CANVAS.height) / CANVAS.width}>
      <Path d={edge} fill={paperInks.paper} stroke={ink} strokeOpacity={0.6} />
      <Path d={text} stroke={ink} strokeOpacity={0.35} strokeWidth={2} strokeLinecap="round" />
      <Path d={thin} fill="none" stroke={ink} strokeOpacity={0.6} strokeWidth={0.8} />
      {solid ? <Path d={solid} fill={ink} fillOpacity={0.6} /> : null}
      {mark ? <Rect x={mark[0]} y={mark[1]} width={mark[2]} height={mark[3]} rx={3} {...MARKER} /> : null}
    </Svg>
  );
});
