export { MeScreen as default } from '@/features/progress/MeScreen';
