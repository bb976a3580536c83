import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { InvalidRequest } from './requests';

const MESSAGES: Record<number, string> = {
  404: 'There is no such route.',
  413: 'The request is too large.',
  415: 'The request must be JSON.',
  429: 'Too many requests. Wait a minute, then try again.',
  500: 'The payment server failed. Try again: you will not be charged twice.',
};

export const refuse = (reply: FastifyReply, status: number): FastifyReply =>
  reply.code(status).send({ message: MESSAGES[status] ?? 'The request cannot be read.' });

/** An error's own message can quote the request, as a parser's does, so it is neither sent nor logged. */
export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof InvalidRequest) return reply.code(error.statusCode).send({ message: error.message });
  if (error.statusCode && error.statusCode < 500) return refuse(reply, error.statusCode);
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm);
  request.log.error({ type: error.name, code: error.code, frames }, 'failed');
  return refuse(reply, 500);
}
