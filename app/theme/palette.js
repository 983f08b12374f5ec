// Each tone has a colour that is readable as text and a tint to stand behind it.
export const palette = {
  light: {
    page: '#F5F5F5',
    card: '#FFFFFF',
    line: '#EDEDED',
    outline: '#8A8A8A',
    text: '#1A1A1A',
    muted: '#555555',
    mutedTint: '#EDEDED',
    accent: '#07C160',
    brand: '#047A3D',
    brandTint: '#E8F9F0',
    onBrand: '#FFFFFF',
    onHue: '#FFFFFF',
    link: '#576B95',
    warning: '#9A5200',
    warningTint: '#FFF7E6',
    danger: '#C62828',
    dangerTint: '#FFF2F2',
    shadow: 'rgba(0, 0, 0, 0.08)',
    scrim: 'rgba(0, 0, 0, 0.5)',
  },
  dark: {
    page: '#111111',
    card: '#1E1E1E',
    line: '#303030',
    outline: '#858585',
    text: '#F2F2F2',
    muted: '#B8B8B8',
    mutedTint: '#303030',
    accent: '#07C160',
    brand: '#3DDC84',
    brandTint: '#12301F',
    onBrand: '#111111',
    onHue: '#FFFFFF',
    link: '#A3B4DB',
    warning: '#FFB866',
    warningTint: '#36270F',
    danger: '#FF8F8F',
    dangerTint: '#3B1A1A',
    shadow: 'rgba(0, 0, 0, 0.4)',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

// A camera's picture is framed in black in both themes.
export const viewfinder = {
  ground: '#000000',
  mask: 'rgba(0, 0, 0, 0.6)',
  glass: 'rgba(255, 255, 255, 0.35)',
  ink: '#FFFFFF',
};

// A paper keeps its colour in both themes, and white text is readable on each. Red and amber are left to urgency.
export const paperHues = {
  navy: '#1F3A68',
  blue: '#1463B8',
  teal: '#0B6B73',
  forest: '#1D6B45',
  olive: '#586421',
  clay: '#77503A',
  plum: '#7B3B7F',
  indigo: '#4B45A1',
  slate: '#4A5461',
};

export const paperInks = { paper: '#FFFFFF', watermark: 'rgba(0, 0, 0, 0.14)' };
