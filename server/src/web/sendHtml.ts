import type {FastifyReply} from 'fastify';
import type {ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import type {Stylesheet} from './stylesheet.ts';

export function sendHtml(reply: FastifyReply, stylesheet: Stylesheet, document: ReactNode) {
  return reply
    .header('content-type', 'text/html; charset=utf-8')
    .header('content-security-policy', stylesheet.contentSecurityPolicy)
    .send(`<!doctype html>${renderToStaticMarkup(document)}`);
}
