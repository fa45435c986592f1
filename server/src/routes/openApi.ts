import { PATH_PARAM, type Endpoint } from "@yearbook/common/endpoints/endpoint";
import { z } from "zod";
import manifest from "../../../package.json" with { type: "json" };
import { editedRecordOf, seenSchema } from "../middleware/seen";
import type { Route } from "./route";

const BINARY = { type: "string", format: "binary" };

function jsonSchema(schema: z.ZodType, io: "input" | "output") {
  const described = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  delete described.$schema;
  return described;
}

function parameters({ path, query, method, access }: Endpoint) {
  const text = { type: "string" };
  const { properties = {}, required = [] } = query ? jsonSchema(query, "input") : {};
  const repeatable = method !== "GET" && access !== "public";
  return [
    ...[...path.matchAll(PATH_PARAM)].map(([, name]) => ({
      name,
      in: "path",
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...(repeatable ? [{ name: "Idempotency-Key", in: "header", schema: text }] : []),
  ];
}

function requestBody({ body, upload }: Endpoint, takesSeen: boolean) {
  const schema = body && jsonSchema(body, "input");
  if (schema?.properties && takesSeen) schema.properties.seen = jsonSchema(seenSchema, "input");
  if (upload) {
    const properties = { ...schema?.properties, file: BINARY };
    const form = { type: "object", properties, required: [...(schema?.required ?? []), "file"] };
    return { required: true, content: { "multipart/form-data": { schema: form } } };
  }
  const required = body?.safeParse(undefined).success === false;
  return schema && { required, content: { "application/json": { schema } } };
}

function success({ output, download, creates }: Endpoint) {
  if (download) return { 200: { description: "The file", content: { [download]: {} } } };
  if (!output) return { 204: { description: "Done" } };
  const content = { "application/json": { schema: jsonSchema(output, "output") } };
  return { [creates ? 201 : 200]: { description: "Success", content } };
}

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export function describeApi(routes: readonly Route[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const { endpoint } = route;
    const operations = (paths[endpoint.path.replace(PATH_PARAM, "{$1}")] ??= {});
    operations[endpoint.method.toLowerCase()] = {
      summary: endpoint.summary,
      "x-access": endpoint.access,
      security: endpoint.access === "public" ? [] : [{ token: [] }],
      parameters: parameters(endpoint),
      requestBody: requestBody(endpoint, !!editedRecordOf(route, routes)),
      responses: { ...success(endpoint), default: { $ref: "#/components/responses/refusal" } },
    };
  }
  const content = { "application/json": { schema: jsonSchema(refusalSchema, "output") } };
  return {
    openapi: "3.1.0",
    info: { title: "Yearbook Planner", version: manifest.version },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: { refusal: { description: "A refusal", content } },
    },
  };
}
