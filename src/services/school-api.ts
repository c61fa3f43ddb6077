import type { Endpoint, EndpointInput, EndpointOutput } from "@remada/core/api/endpoint";
import type { endpoints } from "@remada/core/api/endpoints";

export type RequestOptions = { idempotencyKey?: string };

export type ApiCall<Input, Output> = (input: Input, options?: RequestOptions) => Promise<Output>;

export type ResourceService<Resource extends Record<string, Endpoint>> = {
  [Name in keyof Resource]: ApiCall<EndpointInput<Resource[Name]>, EndpointOutput<Resource[Name]>>;
};

type PhotoRequest = { uri: string; headers: Record<string, string> };

/** The API client: one service per resource. Every call rejects with a RequestError. */
export type SchoolApi = {
  [Name in keyof typeof endpoints]: ResourceService<(typeof endpoints)[Name]>;
} & { getPhotoRequest: (photoUrl: string) => PhotoRequest };
