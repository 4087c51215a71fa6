export { default } from '../../../../features/visits/SiteScreen';
