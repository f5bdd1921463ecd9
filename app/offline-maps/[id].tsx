export { PackScreen as default } from '@features/offline/PackScreen';
