import type { StackScreens } from '../../navigation/routes';
import { CardPreviewScreen } from '../swap/CardPreviewScreen';
import { MyCardFormScreen } from '../swap/MyCardFormScreen';
import { SwapCardsScreen } from '../swap/SwapCardsScreen';
import { EventCodeScreen } from './EventCodeScreen';
import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';
import { JoinEventScreen } from './JoinEventScreen';

export const eventScreens: StackScreens = {
  CardPreview: CardPreviewScreen,
  EventCode: EventCodeScreen,
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  JoinEvent: JoinEventScreen,
  MyCardForm: MyCardFormScreen,
  SwapCards: SwapCardsScreen,
};
