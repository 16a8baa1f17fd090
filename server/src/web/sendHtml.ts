import type {FastifyReply} from 'fastify';
import type {VNode} from 'preact';
import {renderToString} from 'preact-render-to-string';
import type {Stylesheet} from './stylesheet.ts';

export function sendHtml(reply: FastifyReply, stylesheet: Stylesheet, document: VNode) {
  return reply
    .header('content-type', 'text/html; charset=utf-8')
    .header('content-security-policy', stylesheet.contentSecurityPolicy)
    .send(Buffer.from(`<!doctype html>${renderToString(document)}`));
}
