export { WordInputSheet as default } from '@/features/crossword/WordInputSheet';
