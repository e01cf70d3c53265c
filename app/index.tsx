export { ProjectsScreen as default } from '@/src/components/projects/ProjectsScreen';
