import { getInitials } from '../../people/initials';
import { hasHanCharacter } from '../text/words';
import type { Line } from '../types';
import { findNearY } from './regions';

/** Initials, or the last one or two characters of a Chinese name. */
const AVATAR_TEXT = /^([A-Z] ?[A-Z]|[\u3400-\u9fff]{1,2})$/;
/** The vertical distance from an avatar to its name, in em of the avatar text. */
const MAX_NAME_DISTANCE = 5;

function abbreviates(avatarText: string, name: string): boolean {
  if (hasHanCharacter(avatarText)) {
    return name.length > avatarText.length && name.endsWith(avatarText);
  }
  return (
    name[0] === avatarText[0] &&
    getInitials(name) === avatarText.replace(' ', '')
  );
}

/**
 * Drops the text of placeholder avatars from `lines`, which are ordered by
 * `centerY`, and sets `isConfirmed` on the names that it abbreviates.
 */
export function resolveAvatarText(lines: readonly Line[]): Line[] {
  const avatars = new Set<Line>();
  for (const avatar of lines.filter(
    line =>
      line.name.length <= 3 && AVATAR_TEXT.test(line.name) && !line.detail,
  )) {
    const name = findNearY(
      lines,
      avatar.centerY,
      MAX_NAME_DISTANCE * avatar.fontSize,
    ).find(
      line =>
        line.nameScore > avatar.nameScore &&
        abbreviates(avatar.name, line.name),
    );
    if (name) {
      name.isConfirmed = true;
    }
    // Two Chinese characters that abbreviate no name are a name themselves.
    if (name || !hasHanCharacter(avatar.name)) {
      avatars.add(avatar);
    }
  }
  return lines.filter(line => !avatars.has(line));
}
