export { NearbyScreen as default } from '../../ui/nearby/NearbyScreen';
