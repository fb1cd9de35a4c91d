import type { Rectangle } from '../../../src/domain/geometry';
import type { Random } from '../random';
import type { AnnotatedRoster } from '../types';
import { Canvas } from './Canvas';
import { MENU_ITEMS, PAGE_TITLES } from './content';

export interface ContentArea {
  left: number;
  top: number;
  width: number;
}

/** Draws the people into `area` and returns the y coordinate of their bottom edge. */
export type DrawContent = (canvas: Canvas, area: ContentArea) => number;

export type LayoutFamily = (random: Random) => AnnotatedRoster;

/** Surrounds the content with a status bar, a navigation bar and a tab bar. */
export function onPhone(drawContent: DrawContent): LayoutFamily {
  return random => {
    const width = random.pickItem([360, 390, 412]);
    const canvas = new Canvas(random, width);
    canvas.drawText(random.pickItem(['9:41', 'Vodafone UK', '17:20']), 24, 22, {
      size: 14,
    });
    canvas.drawText('76%', width - 20, 22, { size: 13, align: 'right' });
    const isCentered = random.getBoolean();
    canvas.drawText(
      random.pickItem(PAGE_TITLES),
      isCentered ? width / 2 : 64,
      68,
      {
        size: isCentered ? 17 : 21,
        align: isCentered ? 'center' : 'left',
        isBold: true,
      },
    );
    canvas.drawText(
      random.pickItem(['Edit', 'Share', 'Skip', '']),
      width - 16,
      68,
      { size: 17, align: 'right' },
    );
    const hasSearch = random.getBoolean();
    canvas.drawText(
      hasSearch ? random.pickItem(['Search', 'Type a name']) : '',
      52,
      114,
      { size: 16 },
    );
    const bottom = drawContent(canvas, {
      left: 16,
      top: hasSearch ? 146 : 100,
      width: width - 32,
    });
    const tabs = random
      .shuffleItems(MENU_ITEMS)
      .slice(0, random.pickItem([0, 3, 4, 5]));
    tabs.forEach((tab, index) =>
      canvas.drawText(tab, ((index + 0.5) * width) / tabs.length, bottom + 44, {
        size: 11,
        align: 'center',
      }),
    );
    return canvas.toRoster();
  };
}

/** Surrounds the content with browser controls, a sidebar and, sometimes, the user's own photo. */
export function onDesktop(drawContent: DrawContent): LayoutFamily {
  return random => {
    const width = random.pickItem([1280, 1440, 1680]);
    const canvas = new Canvas(random, width);
    const title = random.pickItem(PAGE_TITLES);
    canvas.drawText(title, 90, 18, { size: 12 });
    canvas.drawText('portal.example.org/people', 120, 54, { size: 13 });
    if (random.getBoolean(0.4)) {
      canvas.drawFace({ x: width - 60, y: 84, width: 36, height: 36 });
    }
    const menuItems = random
      .shuffleItems(MENU_ITEMS)
      .slice(0, random.pickItem([0, 6, 12]));
    menuItems.forEach((item, index) =>
      canvas.drawText(item, 28, 130 + index * 36, { size: 14 }),
    );
    const left = menuItems.length > 0 ? 240 : 80;
    canvas.drawText(title, left, 130, { size: 26, isBold: true });
    const bottom = drawContent(canvas, {
      left,
      top: 180,
      width: width - left - 80,
    });
    canvas.drawText('Terms Apply', left, bottom + 70, { size: 12 });
    return canvas.toRoster();
  };
}

/** Crops the top and the bottom of the screen, as scrolling does. Each name must be alone on one line. */
export function scrollContent(createRoster: LayoutFamily): LayoutFamily {
  return random => {
    const roster = createRoster(random);
    const top = roster.height * random.getFloat(0.15, 0.3);
    const bottom = roster.height * random.getFloat(0.7, 0.9);
    const isVisible = (box: Rectangle): boolean =>
      box.y >= top && box.y + box.height <= bottom;
    const moveUp = (box: Rectangle): Rectangle => ({ ...box, y: box.y - top });
    const faces = roster.faces.filter(isVisible);
    const lines = roster.lines.filter(line => isVisible(line.box));
    return {
      width: roster.width,
      height: bottom - top,
      faces: faces.map(moveUp),
      lines: lines.map(({ text, box }) => ({ text, box: moveUp(box) })),
      expected: roster.expected
        .filter(({ name }) => lines.some(line => line.text === name))
        .map(({ name, faceIndex }) => {
          const visibleIndex = faces.findIndex(
            face => face === roster.faces[faceIndex ?? -1],
          );
          return { name, faceIndex: visibleIndex === -1 ? null : visibleIndex };
        }),
    };
  };
}
