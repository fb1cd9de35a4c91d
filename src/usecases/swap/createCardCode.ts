import { encodeCardPayload, fitCardPayload } from '../../domain/qr';
import type { MyCard } from '../../domain/records';
import type { AppContext } from '../appContext';

export interface CardCode {
  payload: string;
  /** `omitted` means that the card has no photo, or that the user left it out. */
  photoStatus: 'included' | 'omitted' | 'tooLarge' | 'unreadable';
}

/** Builds the payload from `myCard` alone. It never rejects. */
export async function createCardCode(
  { services }: AppContext,
  myCard: MyCard,
): Promise<CardCode> {
  const textPayload = encodeCardPayload(myCard);
  if (!myCard.photoFileName || !myCard.includePhotoInCode) {
    return { payload: textPayload, photoStatus: 'omitted' };
  }
  const uri = services.photoStore.getPhotoUri(myCard.photoFileName);
  try {
    const payload = await fitCardPayload(myCard, (side, quality) =>
      services.imageProcessor.encodeThumbnail(uri, side, quality),
    );
    return payload
      ? { payload, photoStatus: 'included' }
      : { payload: textPayload, photoStatus: 'tooLarge' };
  } catch {
    return { payload: textPayload, photoStatus: 'unreadable' };
  }
}
