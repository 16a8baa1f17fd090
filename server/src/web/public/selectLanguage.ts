import type {FastifyRequest} from 'fastify';
import {languages, type Language} from '../../lib/language.ts';

function findLanguage(tag: unknown): Language | undefined {
  return languages.find(language => language === tag);
}

function findAcceptedLanguage(acceptLanguage: string): Language | undefined {
  const preferences = acceptLanguage
    .toLowerCase()
    .split(',')
    .map(range => {
      const [tag = '', quality = '1'] = range.split(/;\s*q=/);
      return {language: findLanguage(tag.trim().split('-')[0]), quality: Number(quality)};
    })
    .filter(({language, quality}) => language && quality > 0)
    .sort((first, second) => second.quality - first.quality);
  return preferences[0]?.language;
}

/** The `lang` parameter, then the best supported language of Accept-Language, then English. */
export function selectLanguage({query, headers}: FastifyRequest): Language {
  return (
    findLanguage(Object(query).lang) ??
    findAcceptedLanguage(headers['accept-language'] ?? '') ??
    'en'
  );
}
