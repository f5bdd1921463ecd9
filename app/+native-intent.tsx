export { redirectSystemPath } from '@features/shell/systemLinks';
