export { ParkScreen as default } from '@/features/park/ParkScreen';
