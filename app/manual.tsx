export { ManualScreen as default } from '@/src/components/manual/ManualScreen';
