import './locales';

export type { MonthSpend } from './api';
export { TotalBalance } from './components/BalanceFigure';
export { monthOrLatest, SpendChart } from './components/SpendChart';
export { AccountScreen } from './screens/AccountScreen';
export { AccountsScreen } from './screens/AccountsScreen';
export { SHORTFALL_TONES, shortfallOf } from './standing';
export { useAccounts, useMonthlySpend } from './store';
