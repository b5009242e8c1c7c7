import { z } from 'zod';
import { normalizePhone, normalizeText } from '../input/normalization';

export const MAX_AMOUNT_CENTS = 99_999_999_99;

const SUPPORTED_YEAR_PATTERN = /^20\d\d/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 2000 and 2099';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);
export const timestampSchema = z.iso.datetime({ offset: true });
export const timestampInputSchema = z
  .union(
    [timestampSchema, z.iso.datetime({ offset: true, precision: -1 })],
    'must be an ISO 8601 timestamp with an offset',
  )
  .refine((timestamp) => SUPPORTED_YEAR_PATTERN.test(timestamp), SUPPORTED_YEAR_MESSAGE);

export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .regex(/^\+?\d{7,15}$/, 'must have 7 to 15 digits');

/** Single-line text in any script. The length limits apply after normalization. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !/[\p{Cc}\p{Cs}]/u.test(text),
      'must not contain control characters or lone surrogates',
    );
}

export const nameSchema = createTextSchema(2, 60);

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchPageQuerySchema = pageQuerySchema.extend({ query: createTextSchema(0, 60).default('') });
export type SearchPageQuery = z.infer<typeof searchPageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,100}$/, 'must have 1 to 100 printable ASCII characters');

export const abortResultSchema = z.object({
  status: z.enum(['completed', 'aborted']),
  response: z.unknown().optional().describe('The response of a completed request.'),
});
export type AbortResult = z.infer<typeof abortResultSchema>;
