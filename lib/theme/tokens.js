export const color = {
  page: '#0C1124',
  card: '#151C36',
  nested: '#1F2848',
  hairline: '#273156',
  outline: '#6C77A0',
  text: '#F5F3EE',
  secondary: '#A9B1C9',
  lantern: '#F6A94A',
  link: '#7DB7F0',
  good: '#5BC99A',
  waiting: '#F2D478',
  bad: '#F5837D',
  secondaryOnLight: '#4A5478',
  smoke: 'rgba(12, 17, 36, 0.8)',
  backdrop: 'rgba(4, 6, 15, 0.72)',
  clear: 'rgba(12, 17, 36, 0)',
  ripple: 'rgba(169, 177, 201, 0.22)',
};

/** The fill behind text of the same name, as in a tag. */
export const tint = {
  text: color.nested,
  secondary: color.nested,
  lantern: '#382F39',
  link: '#1B2C4D',
  good: '#1B3541',
  waiting: '#35363F',
  bad: '#372B41',
};

export const mapColor = {
  sea: '#0E2140',
  land: '#1A2240',
  abroad: '#11172E',
  glow: 'rgba(246, 169, 74, 0.16)',
  halo: 'rgba(125, 183, 240, 0.25)',
};

export const avatarFills = ['#8FD3C1', '#F4A9BE', '#F2D478', '#A9C8F5', '#F6BE8A', '#CDB8F2'];

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, section: 32, huge: 48, page: 16 };

export const radius = { tag: 8, control: 12, card: 16, large: 22, round: 999 };

export const size = { touch: 44, control: 48, chip: 36, row: 54, tabBar: 68, column: 640, grid: 1080 };

export const duration = { quick: 120, normal: 220, slow: 360 };

export const font = { serif: 'Fraunces_600SemiBold', regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

const face = (fontFamily, fontSize, lineHeight, rest) => ({ fontFamily, fontSize, lineHeight, ...rest });
const figures = { fontVariant: ['tabular-nums'] };

export const type = {
  verdict: face(font.serif, 48, 56),
  display: face(font.serif, 30, 36),
  title: face(font.serif, 24, 30),
  heading: face(font.serif, 20, 26),
  reading: face(font.regular, 17, 26),
  readingStrong: face(font.strong, 17, 26),
  body: face(font.regular, 15, 22),
  strong: face(font.strong, 15, 22),
  label: face(font.regular, 13, 18),
  labelStrong: face(font.strong, 13, 18),
  small: face(font.strong, 11, 14),
  caps: face(font.strong, 11, 14, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  figure: face(font.strong, 15, 22, figures),
  bigFigure: face(font.strong, 22, 28, figures),
};
