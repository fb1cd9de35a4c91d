import { useEffect, useState } from 'react';
import { useAppContext } from '../context/AppContextProvider';
import { ImageWorkspace } from '../usecases/images/ImageWorkspace';

/** Returns a workspace that closes on unmount, once pending saves have copied its images. */
export function useImageWorkspace(): ImageWorkspace {
  const { services, writeMutex } = useAppContext();
  const [workspace] = useState(() => new ImageWorkspace(services));
  useEffect(
    () => () => {
      writeMutex.runExclusive(() => workspace.close());
    },
    [workspace, writeMutex],
  );
  return workspace;
}
