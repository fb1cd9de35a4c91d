import type { Range } from './cards';
import { createWesternPerson, type Field, type PersonFactory } from './content';
import type { DrawContent } from './screen';

export interface TableOptions {
  createPerson?: PersonFactory;
  /** 'photo' is the avatar column. */
  columns: [header: string, field: Field | 'photo'][];
  hasHeader?: boolean;
  isCentered?: boolean;
}

export const getLabel: Field = (_, person) => person.label;
export const getGivenName: Field = (_, person) => person.givenName;
export const getFamilyName: Field = (_, person) => person.familyName;

export function drawTable({
  createPerson = createWesternPerson,
  columns,
  hasHeader = true,
  isCentered,
}: TableOptions): DrawContent {
  return (canvas, area) => {
    const { random } = canvas;
    const hasPhotos = columns.some(([, field]) => field === 'photo');
    const rowHeight = hasPhotos
      ? random.getFloat(44, 72)
      : random.getFloat(20, 40);
    const columnWidth = Math.min(
      area.width / columns.length,
      random.getFloat(190, 240),
    );
    const style = {
      size: random.getFloat(12, 15),
      align: isCentered ? 'center' : 'left',
    } as const;
    const getX = (index: number): number =>
      area.left + (index + (isCentered ? 0.5 : 0)) * columnWidth;
    columns.forEach(([header], index) =>
      canvas.drawText(hasHeader ? header : '', getX(index), area.top, {
        ...style,
        isBold: true,
      }),
    );
    const rowCount = random.getInteger(6, 24);
    for (let rowIndex = 1; rowIndex <= rowCount; rowIndex++) {
      const person = createPerson(random);
      const y = area.top + rowIndex * rowHeight;
      const side = rowHeight - 10;
      columns.forEach(([, field], index) =>
        field === 'photo'
          ? canvas.drawAvatar(
              person,
              { x: getX(index), y: y - side / 2, width: side, height: side },
              0.85,
            )
          : canvas.drawText(field(random, person), getX(index), y, style),
      );
      if (!hasPhotos) {
        canvas.expectPerson(person);
      }
    }
    return area.top + (rowCount + 1) * rowHeight;
  };
}

export interface TextListOptions {
  createPerson?: PersonFactory;
  getMarker?: (index: number) => string;
  subtitle?: Field;
  headings?: string[];
  columnCount?: Range;
  rowCount?: Range;
}

export function drawTextList({
  createPerson = createWesternPerson,
  ...options
}: TextListOptions): DrawContent {
  return (canvas, area) => {
    const { random } = canvas;
    const columnCount = random.getInteger(...(options.columnCount ?? [1, 1]));
    const rowCount = random.getInteger(...(options.rowCount ?? [5, 16]));
    const size = random.getFloat(14, 17);
    const subtitleSize = size * random.getFloat(0.75, 0.9);
    const pitch =
      size *
      (options.subtitle ? random.getFloat(3.2, 4.5) : random.getFloat(1.3, 3));
    let y = area.top + size;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      if (options.headings && rowIndex % 5 === 0) {
        canvas.drawText(
          random.pickItem(options.headings),
          area.left,
          y + size,
          { size, isBold: true },
        );
        y += pitch + size;
      }
      for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
        const person = createPerson(random);
        const x = area.left + (columnIndex * area.width) / columnCount;
        const marker =
          options.getMarker?.(columnIndex * rowCount + rowIndex) ?? '';
        canvas.drawText(marker + person.label, x, y, { size });
        canvas.drawText(
          options.subtitle?.(random, person) ?? '',
          x,
          y + size * 1.3,
          { size: subtitleSize },
        );
        canvas.expectPerson(person);
      }
      y += pitch;
    }
    return y;
  };
}
