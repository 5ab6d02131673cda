import { ActivateCardScreen } from '@/screens/cards/ActivateCardScreen';
import { CardsScreen } from '@/screens/cards/CardsScreen';
import { ChangePinScreen } from '@/screens/cards/ChangePinScreen';
import { OrderCardScreen } from '@/screens/cards/OrderCardScreen';
import { ReplaceCardScreen } from '@/screens/cards/ReplaceCardScreen';

export const cardsTab = { Cards: { screen: CardsScreen, linking: 'cards' } };

export const cardsScreens = {
  OrderCard: { screen: OrderCardScreen, linking: 'cards/order' },
  ActivateCard: { screen: ActivateCardScreen, linking: 'cards/:cardId/activate' },
  ChangePin: { screen: ChangePinScreen, linking: 'cards/:cardId/pin' },
  ReplaceCard: { screen: ReplaceCardScreen, linking: 'cards/:cardId/replace' },
};
