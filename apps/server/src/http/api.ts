import type { Permission } from '@bus/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ActorContext, Dependencies } from '../context';

/** Who can call an endpoint. A list means any one of its permissions. */
export type AccessRule = 'public' | 'authenticated' | Permission | readonly Permission[];

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
  interface FastifyContextConfig {
    permission?: AccessRule;
  }
  interface FastifyRequest {
    /** Set on every endpoint that is not public. */
    actorContext: ActorContext;
  }
}
