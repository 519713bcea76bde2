import { painter } from './painter';
import { pdfs } from './pdfs';
import { printers } from './printers';
import { snapshot } from './snapshot';

import type { PaperServices } from './types';

export const paperServices: PaperServices = { pdfs, printers, painter, snapshot };
