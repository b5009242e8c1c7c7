import { z } from 'zod';

const textSpanSchema = z.object({
  text: z.string(),
  style: z.enum(['small', 'label', 'body', 'strong', 'title', 'display']),
});
export type TextSpan = z.infer<typeof textSpanSchema>;
export type TextStyle = TextSpan['style'];

/** A document is a list of blocks, from top to bottom. It does not depend on the paper width. */
export const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('centeredText'), span: textSpanSchema }),
  z.object({
    type: z.literal('row'),
    leading: textSpanSchema.optional(),
    main: textSpanSchema,
    trailing: textSpanSchema.optional(),
  }),
  z.object({ type: z.literal('banner'), text: z.string() }),
  z.object({ type: z.literal('qrCode'), text: z.string() }),
  z.object({ type: z.literal('divider') }),
]);
export type Block = z.infer<typeof blockSchema>;

export const DIVIDER: Block = { type: 'divider' };

export function createCenteredText(text: string, style: TextStyle): Block {
  return { type: 'centeredText', span: { text, style } };
}

/** `label` on the left and `value` on the right. */
export function createValueRow(label: string, value: string, style: TextStyle = 'body'): Block {
  return { type: 'row', main: { text: label, style }, trailing: { text: value, style } };
}

/** White text on a black bar. */
export function createBanner(text: string): Block {
  return { type: 'banner', text };
}
