import { closeBrowser } from './browser';

afterEach(closeBrowser);
