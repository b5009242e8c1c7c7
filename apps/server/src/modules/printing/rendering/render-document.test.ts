import { decodePrintout } from '@bus/test/printing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCenteredText } from './blocks';
import { layOutBlock } from './lay-out-block';
import { renderPrintout } from './render-document';
import { wrapText } from './wrap-text';

function renderText(text) {
  return renderPrintout([createCenteredText(text, 'body')], 58);
}

function wrapBodyText(text, maxWidth) {
  return wrapText({ text, style: 'body' }, maxWidth).map((line) => line.text);
}

test('control characters print as spaces, not as printer commands', async () => {
  // Open the cash drawer, then cut the paper.
  const printout = await renderText('A\x1bp\x00B\x1dV\x00C');

  expect(printout).toEqual(await renderText('A p B V C'));
});

test('any text renders to raster commands only', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), async (text) => {
      expect(decodePrintout(await renderText(text)).width).toBe(384);
    }),
    { numRuns: 30 },
  ));

test.each([
  ['Bengali', 'র', 'ম'],
  ['Devanagari', 'र', 'म'],
  ['Arabic', 'ر', 'م'],
  ['Thai', 'ร', 'ม'],
  ['currency', '৳', '₹'],
])(
  'two %s characters print differently, so neither is the missing-glyph box',
  async (_name, first, second) => {
    expect(await renderText(first)).not.toEqual(await renderText(second));
  },
);

test('strong text prints in a different weight from body text', async () => {
  const strongPrintout = await renderPrintout([createCenteredText('Seat', 'strong')], 58);

  expect(strongPrintout).not.toEqual(await renderText('Seat'));
});

test('a long name wraps between its words', () => {
  const name = 'Mosammat Rahima Begum Chowdhury Talukder Bhuiyan Majumder Al';

  const lines = wrapBodyText(name, 320);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe(name);
});

test('a word that is wider than the line is not split inside a grapheme', () => {
  const lines = wrapBodyText('কি'.repeat(30), 200);

  expect(lines.filter((line) => !/^(কি)+$/.test(line))).toEqual([]);
});

test('the cells of a row stay inside the paper and never overlap', () => {
  const span = fc.record({
    text: fc.stringMatching(/^[A-Za-z0-9 ]{1,60}$/, { size: 'large' }),
    style: fc.constant('strong'),
  });

  fc.assert(
    fc.property(span, span, span, (leading, main, trailing) => {
      const { shapes } = layOutBlock({ type: 'row', leading, main, trailing }, 384);
      const firstLineEdges = shapes.filter(({ y }) => y === 0).flatMap(({ x, width }) => [x, x + width]);
      const edges = [0, ...firstLineEdges, 384];
      expect(edges).toEqual(edges.toSorted((first, second) => first - second));
    }),
    { numRuns: 30 },
  );
});

test('a short document does not wait for a long one that started earlier', async () => {
  const longDocument = Array.from({ length: 100 }, () => createCenteredText('Passenger', 'body'));

  const firstFinished = await Promise.race([
    renderPrintout(longDocument, 80).then(() => 'long'),
    renderText('Ticket').then(() => 'short'),
  ]);

  expect(firstFinished).toBe('short');
});

test('concurrent documents do not affect each other', async () => {
  const texts = ['First '.repeat(50), 'Second '.repeat(50)];
  const expected = [await renderText(texts[0]), await renderText(texts[1])];

  expect(await Promise.all(texts.map(renderText))).toEqual(expected);
});
