export { default } from '../../../../features/visits/SitesScreen';
