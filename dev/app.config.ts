import type { ExpoConfig } from 'expo/config';
// Expo compiles only this file, so the root's TypeScript config needs a loader.
import 'tsx/cjs';

import { buildConfig } from '../app.config';

const config: ExpoConfig = { ...buildConfig('../assets'), platforms: ['ios', 'android', 'web'] };

export default config;
