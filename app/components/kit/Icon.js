import back from 'lucide-react-native/icons/arrow-left';
import bell from 'lucide-react-native/icons/bell';
import passport from 'lucide-react-native/icons/book-user';
import briefcase from 'lucide-react-native/icons/briefcase';
import building from 'lucide-react-native/icons/building';
import calendar from 'lucide-react-native/icons/calendar';
import check from 'lucide-react-native/icons/check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import copy from 'lucide-react-native/icons/copy';
import minus from 'lucide-react-native/icons/minus';
import wallet from 'lucide-react-native/icons/wallet';
import clock from 'lucide-react-native/icons/clock';
import cloud from 'lucide-react-native/icons/cloud';
import erase from 'lucide-react-native/icons/delete';
import download from 'lucide-react-native/icons/download';
import eye from 'lucide-react-native/icons/eye';
import eyeOff from 'lucide-react-native/icons/eye-off';
import contract from 'lucide-react-native/icons/file-pen-line';
import form from 'lucide-react-native/icons/file-text';
import cv from 'lucide-react-native/icons/file-user';
import printer from 'lucide-react-native/icons/printer';
import portrait from 'lucide-react-native/icons/square-user';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';
import fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import flag from 'lucide-react-native/icons/flag';
import documents from 'lucide-react-native/icons/folder';
import exam from 'lucide-react-native/icons/graduation-cap';
import home from 'lucide-react-native/icons/house';
import card from 'lucide-react-native/icons/id-card';
import info from 'lucide-react-native/icons/info';
import key from 'lucide-react-native/icons/key-round';
import language from 'lucide-react-native/icons/languages';
import grid from 'lucide-react-native/icons/layout-grid';
import lock from 'lucide-react-native/icons/lock-keyhole';
import logOut from 'lucide-react-native/icons/log-out';
import mapPin from 'lucide-react-native/icons/map-pin';
import more from 'lucide-react-native/icons/menu';
import edit from 'lucide-react-native/icons/pencil';
import plus from 'lucide-react-native/icons/plus';
import receipt from 'lucide-react-native/icons/receipt-text';
import path from 'lucide-react-native/icons/route';
import scan from 'lucide-react-native/icons/scan-line';
import torch from 'lucide-react-native/icons/flashlight';
import torchOff from 'lucide-react-native/icons/flashlight-off';
import search from 'lucide-react-native/icons/search';
import settings from 'lucide-react-native/icons/settings';
import shield from 'lucide-react-native/icons/shield-check';
import phone from 'lucide-react-native/icons/smartphone';
import visa from 'lucide-react-native/icons/stamp';
import medical from 'lucide-react-native/icons/stethoscope';
import trash from 'lucide-react-native/icons/trash';
import alert from 'lucide-react-native/icons/triangle-alert';
import undo from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import user from 'lucide-react-native/icons/user';
import sound from 'lucide-react-native/icons/volume-2';
import close from 'lucide-react-native/icons/x';
import camera from 'lucide-react-native/icons/camera';
import image from 'lucide-react-native/icons/image';
import crop from 'lucide-react-native/icons/crop';
import rotate from 'lucide-react-native/icons/rotate-cw';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import moveBack from 'lucide-react-native/icons/arrow-left-to-line';
import moveOn from 'lucide-react-native/icons/arrow-right-to-line';
import chat from 'lucide-react-native/icons/message-circle-question-mark';
import qrCode from 'lucide-react-native/icons/qr-code';
import { memo } from 'react';
import { useColors } from '../../theme/useColors';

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
const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({ name, tone, size = 24 }) {
  const Glyph = GLYPHS[name];
  return <Glyph aria-hidden size={size} color={useColors()[tone ?? 'text']} style={KEEP_SIZE} />;
});
