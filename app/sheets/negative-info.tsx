export { NegativeInfoSheet as default } from '@/features/news/NegativeInfoSheet';
