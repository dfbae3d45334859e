export { RecordScreen as default } from '@/features/voices/recorder/RecordScreen';
