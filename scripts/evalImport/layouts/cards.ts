import type { Alignment, Canvas, TextStyle } from './Canvas';
import {
  createWesternPerson,
  type Field,
  type Person,
  type PersonFactory,
} from './content';
import type { DrawContent } from './screen';

export type Range = [minimum: number, maximum: number];

export interface CardOptions {
  createPerson?: PersonFactory;
  /** Where the text is, relative to the photo. */
  side: 'right' | 'left' | 'below' | 'above';
  align?: Alignment;
  count: Range;
  columnCount?: Range;
  photoSize: Range;
  photoAspectRatio?: number;
  photoRate?: number;
  overline?: Field;
  subtitles?: Field[];
  /** The font size of the subtitles, relative to the name. */
  subtitleScale?: Range;
  button?: Field;
  headings?: string[];
  isTopAligned?: boolean;
}

type StyledLine = [text: string, style: TextStyle];

/** The random choices that all cards of one screen share. */
function chooseStyle(
  { random }: Canvas,
  options: CardOptions,
  cellWidth: number,
) {
  const isBeside = options.side === 'right' || options.side === 'left';
  const align = options.align ?? (isBeside ? 'left' : 'center');
  const size =
    cellWidth < 100 ? random.getFloat(11, 12.5) : random.getFloat(14, 17);
  const photoWidth = Math.min(
    random.getFloat(...options.photoSize),
    cellWidth - 10,
  );
  return {
    isBeside,
    align,
    name: { size, align, isBold: random.getBoolean(0.7) },
    subtitle: {
      size: size * random.getFloat(...(options.subtitleScale ?? [0.75, 0.92])),
      align,
    },
    lineHeight: random.getFloat(1.2, 1.55),
    photoWidth,
    photoHeight: photoWidth * (options.photoAspectRatio ?? 1),
    gap: random.getFloat(6, 16),
    rowGap: random.getFloat(isBeside ? 10 : 18, 34),
    textWidth:
      cellWidth - (isBeside ? photoWidth + (options.button ? 90 : 24) : 8),
  };
}

type CardStyle = ReturnType<typeof chooseStyle>;

function layOutText(
  canvas: Canvas,
  options: CardOptions,
  style: CardStyle,
  person: Person,
): StyledLine[] {
  const wrap = (text: string, textStyle: TextStyle): StyledLine[] =>
    canvas
      .wrapText(text, style.textWidth, textStyle)
      .map(line => [line, textStyle]);
  return [
    ...wrap(options.overline?.(canvas.random, person) ?? '', style.subtitle),
    ...wrap(person.label, style.name),
    ...(options.subtitles ?? []).flatMap(field =>
      wrap(field(canvas.random, person), style.subtitle),
    ),
  ];
}

function getTextHeight(lines: StyledLine[], style: CardStyle): number {
  return lines.reduce((sum, [, { size }]) => sum + size * style.lineHeight, 0);
}

function drawCard(
  canvas: Canvas,
  options: CardOptions,
  style: CardStyle,
  { person, lines }: { person: Person; lines: StyledLine[] },
  cell: { x: number; y: number; width: number; height: number },
): void {
  const { photoWidth, photoHeight, gap, align } = style;
  const centerIn = (height: number): number =>
    cell.y + (options.isTopAligned ? 0 : (cell.height - height) / 2);
  const centerX = cell.x + cell.width / 2;
  const right = cell.x + cell.width;
  const captionX = align === 'center' ? centerX : centerX - photoWidth / 2;
  const besideY = centerIn(getTextHeight(lines, style));
  const [photoX, photoY, textX, textY] = {
    right: [cell.x, centerIn(photoHeight), cell.x + photoWidth + gap, besideY],
    left: [
      right - photoWidth,
      centerIn(photoHeight),
      align === 'right' ? right - photoWidth - gap : cell.x,
      besideY,
    ],
    below: [
      centerX - photoWidth / 2,
      cell.y,
      captionX,
      cell.y + photoHeight + gap / 2,
    ],
    above: [
      centerX - photoWidth / 2,
      cell.y + cell.height - photoHeight,
      captionX,
      cell.y,
    ],
  }[options.side] as [number, number, number, number];
  canvas.drawAvatar(
    person,
    { x: photoX, y: photoY, width: photoWidth, height: photoHeight },
    options.photoRate ?? 0.92,
  );
  lines.forEach(([text, textStyle], index) => {
    const top = textY + getTextHeight(lines.slice(0, index), style);
    canvas.drawText(
      text,
      textX,
      top + (textStyle.size * style.lineHeight) / 2,
      textStyle,
    );
  });
  canvas.drawText(
    options.button?.(canvas.random, person) ?? '',
    right - 8,
    cell.y + cell.height / 2,
    { size: 14, align: 'right' },
  );
}

/** Lists and grids in which each person has an avatar and a block of text. */
export function drawCards(options: CardOptions): DrawContent {
  return (canvas, area) => {
    const { random } = canvas;
    const columnCount = random.getInteger(...(options.columnCount ?? [1, 1]));
    const width = Math.min(area.width / columnCount, 720);
    const style = chooseStyle(canvas, options, width);
    const cards = Array.from(
      { length: random.getInteger(...options.count) },
      () => {
        const person = (options.createPerson ?? createWesternPerson)(random);
        return { person, lines: layOutText(canvas, options, style, person) };
      },
    );
    let y = area.top;
    for (let start = 0; start < cards.length; start += columnCount) {
      if (options.headings && (start === 0 || random.getBoolean(0.2))) {
        canvas.drawText(random.pickItem(options.headings), area.left, y + 14, {
          size: 14,
          isBold: true,
        });
        y += 38;
      }
      const row = cards.slice(start, start + columnCount);
      const textHeight = Math.max(
        ...row.map(({ lines }) => getTextHeight(lines, style)),
      );
      const height = style.isBeside
        ? Math.max(style.photoHeight, textHeight)
        : style.photoHeight + style.gap / 2 + textHeight;
      for (const [index, card] of row.entries()) {
        drawCard(canvas, options, style, card, {
          x: area.left + index * width,
          y,
          width,
          height,
        });
      }
      y += height + style.rowGap;
    }
    return y;
  };
}
