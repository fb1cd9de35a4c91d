import type { Alignment } from './Canvas';
import { addSuffixes } from './content';
import type { DrawContent } from './screen';

const createParticipant = addSuffixes(0.25, [
  ' (Host)',
  ' (she/her)',
  ' (Guest)',
  ' (You)',
]);

/** Video tiles with an overlaid caption. Faces vary widely in size and position. */
export function drawVideoGallery(
  align: Alignment,
  cameraRate: number,
  createPerson = createParticipant,
): DrawContent {
  return (canvas, area) => {
    const { random } = canvas;
    const columnCount = area.width < 600 ? 2 : random.getInteger(2, 5);
    const count = random.getInteger(columnCount + 1, columnCount * 4);
    const width = area.width / columnCount;
    const height = width * (area.width < 600 ? 1 : 9 / 16);
    for (let index = 0; index < count; index++) {
      const rowIndex = Math.floor(index / columnCount);
      const emptyCount = Math.max((rowIndex + 1) * columnCount - count, 0);
      const x = area.left + ((index % columnCount) + emptyCount / 2) * width;
      const tile = { x, y: area.top + rowIndex * height, width, height };
      const person = createPerson(random);
      const hasCamera = random.getBoolean(cameraRate);
      if (!hasCamera) {
        canvas.drawInitials(person, tile);
      }
      canvas.expectPerson(
        person,
        hasCamera ? canvas.drawFace(tile, [0.24, 0.48], 0.13) : null,
      );
      const muteIconWidth = random.getBoolean() ? 17 : 0;
      const textX = {
        left: x + 8 + muteIconWidth,
        center: x + width / 2,
        right: x + width - 10,
      }[align];
      canvas.drawText(person.label, textX, tile.y + height - 16, {
        size: 12,
        align,
      });
    }
    return area.top + Math.ceil(count / columnCount) * height;
  };
}
