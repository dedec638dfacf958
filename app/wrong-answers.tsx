export { WrongAnswerBookScreen as default } from '@/features/review/WrongAnswerBookScreen';
