import { photoRequestSchema } from '@tour-guide/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { identifyClient } from '../http/identifyClient';
import { type Purpose, runAsRequester } from './Requester';

function getPurpose({ routeOptions, body }: FastifyRequest): Purpose {
  switch (routeOptions.url ?? '') {
    case '/places/details':
      return 'details';
    case '/places/photo':
      return photoRequestSchema.parse(body).size ?? 'photo';
    default:
      return 'places';
  }
}

/** A preHandler hook that attributes the handler's Wikimedia requests to its client and purpose. */
export function attributeRequest(
  request: FastifyRequest,
  _reply: FastifyReply,
  runHandler: () => void,
): void {
  runAsRequester({ clientKey: identifyClient(request).networkKey, purpose: getPurpose(request) }, runHandler);
}
