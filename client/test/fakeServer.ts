import { PATH_PARAM, type Endpoint } from "@yearbook/common/endpoints/endpoint";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import { getHealth } from "@yearbook/common/endpoints/service";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { AxiosError } from "axios";
import { http } from "../src/services/api/http";

export interface SeenRequest {
  url: string;
  query: any;
  body: any;
  headers: any;
}

let routes: { endpoint: Endpoint; reply: any; seen: SeenRequest[] }[] = [];

export const NO_CONNECTION = new AxiosError("Network Error", "ERR_NETWORK");
export const TIMEOUT = new AxiosError("timeout", "ETIMEDOUT");

/**
 * Answers an endpoint with a value, or a function of the request. A `Refusal`, `NO_CONNECTION` or
 * `TIMEOUT` makes the call fail. Returns the requests that it has seen, and will see.
 */
export function serve(endpoint: Endpoint, reply?: unknown): SeenRequest[] {
  const seen: SeenRequest[] = [];
  routes.unshift({ endpoint, reply, seen });
  return seen;
}

beforeEach(() => {
  routes = [];
  serve(getHealth, {});
  serve(settleRequest, { arrived: false });
});

http.defaults.adapter = async (config) => {
  const { url = "", params, data, headers, method } = config;
  const route = routes.find(
    ({ endpoint }) =>
      endpoint.method === method?.toUpperCase() &&
      new RegExp(`^${endpoint.path.replace(PATH_PARAM, "[^/]+")}$`).test(url),
  );
  const body = typeof data === "string" ? JSON.parse(data) : data;
  const request = { url, query: params, body, headers };
  route?.seen.push(request);
  const { reply } = route ?? { reply: new Refusal("not_found") };
  const result = await (typeof reply === "function" ? reply(request) : reply);
  if (result instanceof AxiosError) throw result;

  const response = { config, headers: {}, statusText: "" };
  if (!(result instanceof Refusal))
    return { ...response, status: result === undefined ? 204 : 200, data: result };
  const { status, code, message, details } = result;
  return { ...response, status, data: { code, message, details } };
};
