export { IdiomScreen as default } from '@/features/idiom/IdiomScreen';
