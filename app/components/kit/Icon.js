import back from '@lucide/icons/icons/arrow-left';
import bell from '@lucide/icons/icons/bell';
import passport from '@lucide/icons/icons/book-user';
import briefcase from '@lucide/icons/icons/briefcase';
import building from '@lucide/icons/icons/building';
import calendar from '@lucide/icons/icons/calendar';
import check from '@lucide/icons/icons/check';
import chevronDown from '@lucide/icons/icons/chevron-down';
import chevronRight from '@lucide/icons/icons/chevron-right';
import copy from '@lucide/icons/icons/copy';
import minus from '@lucide/icons/icons/minus';
import wallet from '@lucide/icons/icons/wallet';
import clock from '@lucide/icons/icons/clock';
import cloud from '@lucide/icons/icons/cloud';
import erase from '@lucide/icons/icons/delete';
import download from '@lucide/icons/icons/download';
import eye from '@lucide/icons/icons/eye';
import eyeOff from '@lucide/icons/icons/eye-off';
import contract from '@lucide/icons/icons/file-pen-line';
import form from '@lucide/icons/icons/file-text';
import cv from '@lucide/icons/icons/file-user';
import printer from '@lucide/icons/icons/printer';
import portrait from '@lucide/icons/icons/square-user';
import zoomIn from '@lucide/icons/icons/zoom-in';
import zoomOut from '@lucide/icons/icons/zoom-out';
import fingerprint from '@lucide/icons/icons/fingerprint-pattern';
import flag from '@lucide/icons/icons/flag';
import documents from '@lucide/icons/icons/folder';
import exam from '@lucide/icons/icons/graduation-cap';
import home from '@lucide/icons/icons/house';
import card from '@lucide/icons/icons/id-card';
import info from '@lucide/icons/icons/info';
import key from '@lucide/icons/icons/key-round';
import language from '@lucide/icons/icons/languages';
import grid from '@lucide/icons/icons/layout-grid';
import lock from '@lucide/icons/icons/lock-keyhole';
import logOut from '@lucide/icons/icons/log-out';
import mapPin from '@lucide/icons/icons/map-pin';
import more from '@lucide/icons/icons/menu';
import edit from '@lucide/icons/icons/pencil';
import plus from '@lucide/icons/icons/plus';
import receipt from '@lucide/icons/icons/receipt-text';
import path from '@lucide/icons/icons/route';
import scan from '@lucide/icons/icons/scan-line';
import torch from '@lucide/icons/icons/flashlight';
import torchOff from '@lucide/icons/icons/flashlight-off';
import search from '@lucide/icons/icons/search';
import settings from '@lucide/icons/icons/settings';
import shield from '@lucide/icons/icons/shield-check';
import phone from '@lucide/icons/icons/smartphone';
import visa from '@lucide/icons/icons/stamp';
import medical from '@lucide/icons/icons/stethoscope';
import trash from '@lucide/icons/icons/trash';
import alert from '@lucide/icons/icons/triangle-exclamation-point';
import undo from '@lucide/icons/icons/undo-2';
import upload from '@lucide/icons/icons/upload';
import user from '@lucide/icons/icons/user';
import sound from '@lucide/icons/icons/volume-2';
import close from '@lucide/icons/icons/x';
import camera from '@lucide/icons/icons/camera';
import image from '@lucide/icons/icons/image';
import crop from '@lucide/icons/icons/crop';
import rotate from '@lucide/icons/icons/rotate-cw';
import chevronLeft from '@lucide/icons/icons/chevron-left';
import moveBack from '@lucide/icons/icons/arrow-left-to-line';
import moveOn from '@lucide/icons/icons/arrow-right-to-line';
import chat from '@lucide/icons/icons/message-circle-question-mark';
import qrCode from '@lucide/icons/icons/qr-code';
import { createElement, memo } from 'react';
import { useColors } from '../../theme/useColors';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from './svg';

const GLYPHS = {
  alert,
  back,
  bell,
  briefcase,
  building,
  calendar,
  card,
  chat,
  check,
  chevronDown,
  chevronRight,
  copy,
  minus,
  wallet,
  clock,
  close,
  cloud,
  contract,
  documents,
  download,
  edit,
  erase,
  exam,
  eye,
  eyeOff,
  fingerprint,
  flag,
  form,
  cv,
  printer,
  portrait,
  zoomIn,
  zoomOut,
  grid,
  home,
  info,
  key,
  language,
  lock,
  logOut,
  mapPin,
  medical,
  more,
  passport,
  path,
  phone,
  plus,
  receipt,
  scan,
  torch,
  torchOff,
  qrCode,
  search,
  settings,
  shield,
  sound,
  trash,
  undo,
  upload,
  user,
  visa,
  camera,
  image,
  crop,
  rotate,
  chevronLeft,
  moveBack,
  moveOn,
};
const SHAPES = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};
const CANVAS = {
  viewBox: '0 0 24 24',
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  style: { flexShrink: 0 },
};

/** Draws Lucide's shapes directly, since its React Native component is several deep and an icon stands in most rows. */
export const Icon = memo(function Icon({ name, tone, size = 24 }) {
  const color = useColors()[tone ?? 'text'];
  return (
    <Svg aria-hidden {...CANVAS} width={size} height={size} color={color} stroke={color}>
      {GLYPHS[name].node.map(([shape, attributes]) => createElement(SHAPES[shape], attributes))}
    </Svg>
  );
});
