export { NumbersLayout } from './screens/NumbersLayout';
export { LineRoute, NumbersRoute } from './screens/routes';
