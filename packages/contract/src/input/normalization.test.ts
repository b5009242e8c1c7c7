import { expect, test } from 'vitest';
import { normalizePhone, normalizeText } from './normalization';

test.each([
  '01700 000123',
  '(01700) 000-123',
  '01700–000.123',
  '০১৭০০০০০১২৩',
  '०१७०००००१२३',
  '٠١٧٠٠٠٠٠١٢٣',
  '๐๑๗๐๐๐๐๐๑๒๓',
  '\u202a01700\u00a0000123\u202c',
])('the phone "%s" normalizes to plain digits', (phone) => {
  expect(normalizePhone(phone)).toBe('01700000123');
});

test('a phone keeps its leading plus sign', () => {
  expect(normalizePhone('(+880) 1700-000123')).toBe('+8801700000123');
});

test('text is trimmed and its whitespace is collapsed', () => {
  expect(normalizeText('  Nusrat \t\n Jahan ')).toBe('Nusrat Jahan');
});

test('text keeps the zero-width joiner that Bengali spelling uses', () => {
  expect(normalizeText('র\u200d্যাব')).toBe('র\u200d্যাব');
});
