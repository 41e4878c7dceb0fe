import { testEnginePage } from '../engine-page-suite';
import { openWebKitSession } from './webkit-session';

describe('the engine page in WebKitGTK', () => testEnginePage(openWebKitSession));
