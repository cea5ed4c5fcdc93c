import './locales';

export { LineOffers } from './components/LineOffers';
export { ActivateOfferScreen } from './screens/ActivateOfferScreen';
export { OffersScreen } from './screens/OffersScreen';
