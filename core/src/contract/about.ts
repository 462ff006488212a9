import type { About } from '../api';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const aboutRoutes = {
  'GET /health': {
    summary: 'Answers 200 once ready',
    public: true,
    reply: replyOf<{ status: 'ok' }>(),
  },
  'GET /about': {
    summary: 'This server’s version and time',
    public: true,
    reply: replyOf<About>(),
  },
  'GET /openapi.json': { summary: 'This document', public: true, reply: replyOf<object>() },
} satisfies RouteSpecs;
