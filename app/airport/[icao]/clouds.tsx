export { CloudsScreen as default } from '../../../ui/clouds/CloudsScreen';
