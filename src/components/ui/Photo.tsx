import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface Props extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string;
}

/** Caches in memory only: a disk cache would keep the face of a deleted person. */
export function Photo({ uri, ...props }: Props): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      accessibilityLabel=""
      {...props}
    />
  );
}
