export { SignInSheet as default } from '@/features/account/SignInSheet';
