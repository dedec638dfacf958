export { CrosswordScreen as default } from '@/features/crossword/CrosswordScreen';
