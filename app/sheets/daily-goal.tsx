export { DailyGoalSheet as default } from '@/features/progress/DailyGoalSheet';
