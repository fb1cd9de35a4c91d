export { faceFinder } from './faceFinder';
export { textReader } from './textReader';
