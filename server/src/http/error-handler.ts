import { DomainError } from "@remada/core/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { getErrorCode, isDatabaseUnavailable } from "../database/error-code";

/** Replaces the message with the error code: database messages contain query parameters. */
export function serializeError(error: Error): { type: string; message: string; stack: string } {
  return {
    type: error.constructor.name,
    message: getErrorCode(error) ?? "",
    stack: error.stack?.replace(error.message, "") ?? "",
  };
}

function toDomainError(error: FastifyError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) {
    return new DomainError("payload_too_large", { limit_bytes: request.routeOptions.bodyLimit });
  }
  if (error.statusCode === 415) return new DomainError("unsupported_media_type");
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError("malformed_request", { cause: error.code });
  }
  return new DomainError(isDatabaseUnavailable(error) ? "database_unavailable" : "internal_error");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const domainError = toDomainError(error, request);
  const entry = { method: request.method, route: request.routeOptions.url, code: domainError.code };
  if (domainError.status >= 500) request.log.error({ ...entry, err: error }, "Request failed");
  else request.log.info(entry, "Request rejected");

  if (domainError.code === "rate_limited") {
    reply.header("retry-after", domainError.details.retry_after_seconds);
  }
  reply.status(domainError.status).send(domainError.toResponse());
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  reply.status(404).send(new DomainError("not_found").toResponse());
}
