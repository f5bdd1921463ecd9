const light = {
  canvas: '#F5F1E8',
  card: '#FFFDF8',
  well: '#EAE4D6',
  rule: '#D8D0BE',
  text: '#17231F',
  textSoft: '#3B4944',
  border: '#6F7A73',
  action: '#14524A',
  reached: '#2B6527',
  caution: '#8A4300',
  danger: '#A8141F',
  route: '#D2470F',
  onFill: '#FFFFFF',
  highlight: '#F6C945',
  onHighlight: '#17231F',
  scrim: '#00000099',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  canvas: '#0F1614',
  card: '#18221F',
  well: '#23302C',
  rule: '#34443F',
  text: '#F2EFE6',
  textSoft: '#C2CBC4',
  border: '#85948D',
  action: '#86D3C2',
  reached: '#9AD68B',
  caution: '#FFB566',
  danger: '#FF9C94',
  route: '#FF8A4C',
  onFill: '#0F1614',
  highlight: '#F6C945',
  onHighlight: '#0F1614',
  scrim: '#000000B3',
};

const sunlight: Palette = {
  canvas: '#FFFFFF',
  card: '#FFFFFF',
  well: '#EFEFEA',
  rule: '#000000',
  text: '#000000',
  textSoft: '#1C2421',
  border: '#000000',
  action: '#00352E',
  reached: '#0F4A0C',
  caution: '#702E00',
  danger: '#960010',
  route: '#B83400',
  onFill: '#FFFFFF',
  highlight: '#FFDD00',
  onHighlight: '#000000',
  scrim: '#00000099',
};

const night: Palette = {
  canvas: '#000000',
  card: '#100000',
  well: '#240000',
  rule: '#5C0A00',
  text: '#FF4226',
  textSoft: '#FF4226',
  border: '#D41A00',
  action: '#FF4226',
  reached: '#FF4226',
  caution: '#FF4226',
  danger: '#FF4226',
  route: '#FF4226',
  onFill: '#000000',
  highlight: '#2E0000',
  onHighlight: '#FF4226',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark, sunlight, night };

export type Look = keyof typeof PALETTES;

export function isDarkLook(look: Look): boolean {
  return look === 'dark' || look === 'night';
}
