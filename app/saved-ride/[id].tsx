export { SavedRideScreen as default } from '@features/summary/SavedRideScreen';
