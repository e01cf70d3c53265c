export { ProjectLayout as default } from '@/src/components/shell/ProjectLayout';
