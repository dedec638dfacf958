export { StoryScreen as default } from '@/features/news/StoryScreen';
