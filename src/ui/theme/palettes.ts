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

export const PALETTES = { light, dark };

export type Look = keyof typeof PALETTES;

export function isDarkLook(look: Look): boolean {
  return look === 'dark';
}
