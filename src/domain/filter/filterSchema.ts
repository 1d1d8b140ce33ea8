import { z } from 'zod';

import { NOTAM_CATEGORIES } from '@/domain/notam/notam';

import type { Filter } from './filter';

export const filterSchema = z
  .object({
    categories: z.array(z.enum(NOTAM_CATEGORIES)),
    status: z.enum(['active', 'future', 'all']),
    windowHours: z.number().positive().nullable(),
    windowStartAt: z.number().nullable(),
    windowEndAt: z.number().nullable(),
    includeInForce: z.boolean(),
    hideExpired: z.boolean(),
    text: z.string().trim(),
  })
  .refine(
    ({ windowStartAt, windowEndAt }) =>
      windowStartAt === null || windowEndAt === null || windowStartAt < windowEndAt,
    { path: ['windowEndAt'], error: 'The end must be after the start' },
  ) satisfies z.ZodType<Filter>;
