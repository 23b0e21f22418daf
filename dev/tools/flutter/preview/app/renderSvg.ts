import type { Size, WidgetBox } from './layoutWidgets';

interface Palette {
  surface: string;
  bar: string;
  button: string;
}

const PURPLE_PALETTE: Palette = { surface: '#FEF7FF', bar: '#D3BCFD', button: '#EBDDFF' };
const PALETTES: Record<string, Palette> = {
  teal: { surface: '#F4FBF8', bar: '#82D5C8', button: '#9EF2E4' },
  blue: { surface: '#F8F9FF', bar: '#A0CAFD', button: '#D1E4FF' },
};
const TEXT_COLOR = '#1D1B20';

function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderBox({ widget, bounds, text, fontSize }: WidgetBox, palette: Palette): string {
  const { x, y, width, height } = bounds;
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const rect = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  if (widget.type === 'AppBar') return `<rect ${rect} fill="${palette.bar}"/>`;
  if (widget.args.onPressed !== undefined) {
    const label = escapeXml(text ?? widget.type);
    return `<rect ${rect} rx="16" fill="${palette.button}" filter="url(#shadow)" role="button" aria-label="${label}"/>`;
  }
  if (widget.type === 'Icon') {
    const verticalStroke = widget.args['0'] === 'Icons.remove' ? '' : 'm-7 -7v14';
    return `<path d="M${centerX - 7} ${centerY}h14${verticalStroke}" stroke="${TEXT_COLOR}" stroke-width="2" pointer-events="none"/>`;
  }
  if (text === null) return '';
  const position = widget.slot === 'title' ? `x="${x}"` : `x="${centerX}" text-anchor="middle"`;
  return `<text ${position} y="${centerY + fontSize * 0.35}" font-size="${fontSize}" fill="${TEXT_COLOR}">${escapeXml(text)}</text>`;
}

export function renderSvg(boxes: WidgetBox[], { width, height }: Size, seedColorName: string): string {
  const palette = PALETTES[seedColorName] ?? PURPLE_PALETTE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Roboto, Arial, Liberation Sans, sans-serif">`,
    '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">',
    '<feDropShadow dx="0" dy="2" stdDeviation="3" flood-opacity="0.25"/></filter>',
    `<rect width="100%" height="100%" fill="${palette.surface}"/>`,
    ...boxes.map((box) => renderBox(box, palette)),
    '</svg>',
  ].join('');
}
