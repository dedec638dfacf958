export { DictionaryCreditSheet as default } from '@/features/idiom/DictionaryCreditSheet';
