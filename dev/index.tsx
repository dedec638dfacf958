import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { hideInputOutlines, mirrorDocumentLanguage } from './browser';
import { isBrowser } from './runtime';
import { devServices } from './services';

if (isBrowser) {
  hideInputOutlines();
  mirrorDocumentLanguage();
}

registerRootComponent(() => <App services={devServices} />);
