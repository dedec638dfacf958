export { SpeechSheet as default } from '@/features/speech/SpeechSheet';
