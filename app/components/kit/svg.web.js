// A browser's own elements, without react-native-svg's components around each.
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Svg = 'svg';

export const SvgXml = ({ xml, ...size }) => (
  <img alt="" src={`data:image/svg+xml,${encodeURIComponent(xml)}`} {...size} />
);
