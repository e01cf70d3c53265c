export { PerformScreen as default } from '@/src/components/perform/PerformScreen';
