import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Outage } from '../db/failures.js';
import { Problem, problems } from '../errors.js';

function invalidInput({ validation }) {
  const fields = {};
  for (const { instancePath, message } of validation) {
    const field = instancePath.split('/')[1];
    if (field) fields[field] ??= message;
  }
  const [first] = Object.values(fields);
  return first
    ? problems.invalid(first, fields)
    : problems.invalid('Send a JSON object, with Content-Type: application/json.');
}

function asProblem(error, request) {
  if (error instanceof Problem) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return invalidInput(error);
  if (error.statusCode === 413) {
    return problems.tooLarge(`This request can hold ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode === 415) {
    return problems.invalid('Send JSON, with Content-Type: application/json.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return problems.invalid(error.message);
  // Not the whole error: its `detail` can quote a row.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, error.message);
  return error instanceof Outage ? problems.unavailable() : problems.internal();
}

/** Gives every failure the shape `{code, message, fields?}`. */
export function replyToError(error, request, reply) {
  const { status, code, message, fields } = asProblem(error, request);
  reply.status(status).send({ code, message, fields });
}
