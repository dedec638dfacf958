export { SignOutSheet as default } from '@/features/account/SignOutSheet';
