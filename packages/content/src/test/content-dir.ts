import { join } from 'node:path';

export const CONTENT_DIR = join(__dirname, '../../../../content');
