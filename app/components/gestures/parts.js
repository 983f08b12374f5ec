export { CornerFrame } from './CornerFrame';
export { DragArea } from './DragArea';
export { ZoomablePage } from './ZoomablePage';
