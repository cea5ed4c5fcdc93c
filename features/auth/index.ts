import './locales';

export { PageMemory, recordDeepLink } from './components/PageMemory';
export { RequireRole } from './components/RequireRole';
export { SignInLinkScreen } from './screens/SignInLinkScreen';
export { SignInScreen } from './screens/SignInScreen';
