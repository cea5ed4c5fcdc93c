export { ActivateOfferScreen as default } from '@/features/offers';
