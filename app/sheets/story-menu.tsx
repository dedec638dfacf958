export { StoryMenuSheet as default } from '@/features/share/StoryMenuSheet';
