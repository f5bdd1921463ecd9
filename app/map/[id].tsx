export { FullMapScreen as default } from '@features/detail/FullMapScreen';
