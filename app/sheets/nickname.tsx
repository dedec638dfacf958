export { NicknameSheet as default } from '@/features/account/NicknameSheet';
