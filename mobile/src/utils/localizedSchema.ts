import { LANGUAGES } from '@okolo/common/localized';
import { z } from 'zod';

export const localizedSchema = z.record(z.enum(LANGUAGES), z.string());
