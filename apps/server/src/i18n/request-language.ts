import { DEFAULT_LANGUAGE, type Language, languageSchema } from '@bus/contract';
import type { FastifyRequest } from 'fastify';

const LANGUAGE_RANGE_PATTERN = /^([a-z]+)[a-z0-9-]*(?:\s*;\s*q=([\d.]+))?$/;
const MAX_HEADER_LENGTH = 200;

/** Returns the supported language with the highest quality value in the Accept-Language header. */
export function getRequestLanguage(request: Pick<FastifyRequest, 'headers'>): Language {
  const header = request.headers['accept-language'] ?? '';
  let bestLanguage = DEFAULT_LANGUAGE;
  let bestQuality = 0;

  for (const range of header.slice(0, MAX_HEADER_LENGTH).toLowerCase().split(',')) {
    const [, primaryTag, qualityText = '1'] = LANGUAGE_RANGE_PATTERN.exec(range.trim()) ?? [];
    const language = languageSchema.safeParse(primaryTag).data;
    const quality = Number(qualityText);
    if (language !== undefined && quality > bestQuality) {
      bestLanguage = language;
      bestQuality = quality;
    }
  }
  return bestLanguage;
}
