export { default } from '../../../features/archives/ArchivesScreen';
