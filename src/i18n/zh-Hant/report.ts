import type { report as source } from '../en/report';
import type { Translation } from '../messages';

export const report: Translation<typeof source> = {};
