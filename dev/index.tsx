import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { mirrorDocumentLanguage } from './browser';
import { isBrowser } from './runtime';
import { devServices } from './services';

if (isBrowser) mirrorDocumentLanguage();

registerRootComponent(() => <App services={devServices} />);
