import {randomUUID} from 'node:crypto';

import {buildReadingsBody} from 'dev/benchmark/requests';
import type {CommandName} from 'domain/commands';
import type {Reading} from 'domain/readings/metrics';

import type {FunctionInstance} from './functionInstance';
import type {StressSite} from './site';

export interface Reply {
  status: number;
  text: string;
}

export interface HttpRequest {
  method?: 'POST' | 'PUT' | 'DELETE';
  /** Starts with the function's name. */
  route: string;
  token: string;
  /** Null sends no Content-Type, and the runtime then leaves the body to the function. */
  contentType: string | null;
  isGzipped?: boolean;
  body?: Buffer;
}

export async function sendRequest(
  {url}: FunctionInstance,
  {method = 'POST', route, token, contentType, isGzipped, body}: HttpRequest,
): Promise<Reply> {
  const headers = {
    Authorization: `Bearer ${token}`,
    ...(contentType && {'Content-Type': contentType}),
    ...(isGzipped && {'Content-Encoding': 'gzip'}),
  };
  const response = await fetch(`${url}/${route}`, {method, headers, body: body && new Uint8Array(body)});
  return {status: response.status, text: await response.text()};
}

/** Resolves with the reply's JSON, and rejects unless its status is 200. */
export async function sendAcceptedRequest<Result>(
  instance: FunctionInstance,
  request: HttpRequest,
): Promise<Result> {
  const {status, text} = await sendRequest(instance, request);
  if (status !== 200) {
    throw new Error(`${request.route} answered status ${status}: ${text.slice(0, 300)}`);
  }
  return JSON.parse(text);
}

export function buildJsonRequest(route: string, token: string, json: string): HttpRequest {
  return {route, token, contentType: 'application/json', body: Buffer.from(json)};
}

export function buildReadingsRequest({ingestKey}: StressSite, readings: readonly Reading[]): HttpRequest {
  return buildJsonRequest('ingest/v1/readings', ingestKey, buildReadingsBody(readings).json);
}

/** Sending the same request again is a retry, because it keeps the command's id. */
export function buildCommandRequest(
  {orgId, idToken}: StressSite,
  name: CommandName,
  input: object,
): HttpRequest {
  const data = {name, commandId: randomUUID(), orgId, input};
  return buildJsonRequest('runCommand', idToken, JSON.stringify({data}));
}

export function buildUploadRequest({idToken}: StressSite, key: string, body: Buffer): HttpRequest {
  const contentType = 'application/octet-stream';
  return {method: 'PUT', route: `media/files/${key}`, token: idToken, contentType, body};
}

/** Rejects unless every reading is acknowledged. */
export async function sendReadings(
  instance: FunctionInstance,
  site: StressSite,
  readings: readonly Reading[],
): Promise<void> {
  const reply = await sendAcceptedRequest<{acceptedCount: number}>(
    instance,
    buildReadingsRequest(site, readings),
  );
  if (reply.acceptedCount !== readings.length) {
    throw new Error(
      `Not all ${readings.length} readings were accepted: ${JSON.stringify(reply).slice(0, 300)}`,
    );
  }
}
