import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Throws an error that names `subject` and the path of each invalid value. */
export function parseWithSchema<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  subject: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new Error(`${subject} is invalid:\n${z.prettifyError({ issues })}`);
}
