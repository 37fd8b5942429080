const {request} = require('node:http');

const [UNSENT, OPENED, HEADERS_RECEIVED, LOADING, DONE] = [0, 1, 2, 3, 4];

/**
 * The part of XMLHttpRequest that Firestore's React Native build uses. As on a phone, `responseText` grows while
 * a response streams. Without that the SDK falls back to long polling, at which the emulator loses messages.
 */
globalThis.XMLHttpRequest = class XMLHttpRequest {
  readyState = UNSENT;
  status = 0;
  statusText = '';
  responseText = '';
  onreadystatechange = null;
  responseHeaders = {};

  open(method, url) {
    // The emulator closes a socket after its response, so no agent may reuse one.
    this.httpRequest = request(url, {method, agent: false});
    this.httpRequest.on('response', response => this.readResponse(response));
    this.httpRequest.on('error', () => this.failRequest());
    this.setReadyState(OPENED);
  }

  setRequestHeader(name, value) {
    this.httpRequest.setHeader(name, value);
  }

  send(body) {
    this.httpRequest.end(body || undefined);
  }

  abort() {
    this.readyState = DONE;
    this.httpRequest?.destroy();
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  readResponse(response) {
    this.status = response.statusCode;
    this.statusText = response.statusMessage;
    this.responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', text => {
      this.responseText += text;
      this.setReadyState(LOADING);
    });
    response.on('end', () => this.setReadyState(DONE));
    response.on('error', () => this.failRequest());
    this.setReadyState(HEADERS_RECEIVED);
  }

  failRequest() {
    this.status = 0;
    this.setReadyState(DONE);
  }

  setReadyState(readyState) {
    if (this.readyState !== DONE) {
      this.readyState = readyState;
      this.onreadystatechange?.();
    }
  }
};
