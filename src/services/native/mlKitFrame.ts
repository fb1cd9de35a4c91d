import type { Frame } from '@react-native-ml-kit/face-detection';
import type { Rectangle } from '../../domain/geometry';

export function convertFrame({ left, top, width, height }: Frame): Rectangle {
  return { x: left, y: top, width, height };
}
