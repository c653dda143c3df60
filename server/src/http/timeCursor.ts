import { z } from 'zod';
import { idSchema } from './schemas.js';

/** The cursor of a list that is ordered by a time and an id. PostgreSQL cannot parse the year 0000. */
export const timeCursorSchema = z.tuple([z.iso.datetime().refine(time => time >= '0001'), idSchema]);
