import { useServices } from '../context/AppContextProvider';

export function usePhotoUri(
  photoFileName: string | undefined,
): string | undefined {
  const { photoStore } = useServices();
  return photoFileName && photoStore.getPhotoUri(photoFileName);
}
