export { RoadbooksScreen as default } from '@features/roadbooks/RoadbooksScreen';
