// Each tone has a colour that is readable as text and a tint to stand behind it.
export const palette = {
  light: {
    page: '#F5F5F5', card: '#FFFFFF', line: '#EDEDED', outline: '#8A8A8A', text: '#1A1A1A',
    muted: '#555555', mutedTint: '#EDEDED',
    accent: '#07C160', brand: '#047A3D', brandTint: '#E8F9F0', onBrand: '#FFFFFF',
    link: '#576B95',
    warning: '#9A5200', warningTint: '#FFF7E6',
    danger: '#C62828', dangerTint: '#FFF2F2',
    shadow: 'rgba(0, 0, 0, 0.08)', scrim: 'rgba(0, 0, 0, 0.5)',
  },
  dark: {
    page: '#111111', card: '#1E1E1E', line: '#303030', outline: '#858585', text: '#F2F2F2',
    muted: '#B8B8B8', mutedTint: '#303030',
    accent: '#07C160', brand: '#3DDC84', brandTint: '#12301F', onBrand: '#111111',
    link: '#A3B4DB',
    warning: '#FFB866', warningTint: '#36270F',
    danger: '#FF8F8F', dangerTint: '#3B1A1A',
    shadow: 'rgba(0, 0, 0, 0.4)', scrim: 'rgba(0, 0, 0, 0.7)',
  },
};
