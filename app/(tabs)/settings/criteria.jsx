export { default } from '../../../features/protection/CriteriaScreen';
