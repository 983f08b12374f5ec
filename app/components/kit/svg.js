export { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg, SvgXml } from 'react-native-svg';
