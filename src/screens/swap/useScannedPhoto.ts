import { useEffect, useState } from 'react';
import type { ScannedCard } from '../../domain/qr';
import { useImageWorkspace } from '../../hooks/useImageWorkspace';

interface ScannedPhoto {
  /** A temporary JPEG that lasts until the screen closes. */
  uri?: string;
  isDropped: boolean;
}

/**
 * Re-encodes the card's photo, so that the sender's bytes are never stored.
 * Returns undefined until that has finished.
 */
export function useScannedPhoto({
  photo,
  isPhotoDropped,
}: ScannedCard): ScannedPhoto | undefined {
  const workspace = useImageWorkspace();
  const [result, setResult] = useState<ScannedPhoto>();
  useEffect(() => {
    if (photo) {
      workspace.openStoredPhoto(`data:image/jpeg;base64,${photo}`).then(
        ({ uri }) => setResult({ uri, isDropped: false }),
        () => setResult({ isDropped: true }),
      );
    }
  }, [photo, workspace]);
  return photo ? result : { isDropped: isPhotoDropped };
}
