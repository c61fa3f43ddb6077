import type { Endpoint } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";

import { createHttpTransport, type RequestInput, type TransportBindings } from "./http-transport";
import type { RequestOptions, ResourceService, SchoolApi } from "./school-api";

export function createHttpSchoolApi(baseUrl: string, bindings: TransportBindings): SchoolApi {
  const sendRequest = createHttpTransport(baseUrl, bindings);

  function createService<Resource extends Record<string, Endpoint>>(
    resource: Resource,
  ): ResourceService<Resource> {
    const calls = Object.entries(resource).map(([name, endpoint]) => [
      name,
      (input: RequestInput, options?: RequestOptions) => sendRequest(endpoint, input, options),
    ]);
    return Object.fromEntries(calls) as ResourceService<Resource>;
  }

  return {
    health: createService(endpoints.health),
    auth: createService(endpoints.auth),
    profile: createService(endpoints.profile),
    users: createService(endpoints.users),
    rosterImport: createService(endpoints.rosterImport),
    templates: createService(endpoints.templates),
    slots: createService(endpoints.slots),
    closedDays: createService(endpoints.closedDays),
    bookings: createService(endpoints.bookings),
    packages: createService(endpoints.packages),
    reports: createService(endpoints.reports),
    tides: createService(endpoints.tides),
    notices: createService(endpoints.notices),
    getPhotoRequest: (photoUrl) => ({
      uri: baseUrl + photoUrl,
      headers: { authorization: `Bearer ${bindings.getAccessToken()}` },
    }),
  };
}
