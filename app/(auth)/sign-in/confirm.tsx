export { SignInLinkScreen as default } from '@/features/auth';
