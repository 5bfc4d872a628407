/** The phone's native networking, as much of XMLHttpRequest as the app uses, on Node's fetch. */
export class PhoneRequest {
  headers = {};

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    const {url, method, headers} = this;
    unanswered.add(this);
    try {
      const response = await fetch(url, {method, headers, body});
      Object.assign(this, {
        status: response.status,
        responseText: await response.text(),
      });
      return unanswered.delete(this) && this.onload();
    } catch {
      return unanswered.delete(this) && this.onerror();
    }
  }
}

const unanswered = new Set();

export const waitWithoutAnswer = ms =>
  unanswered.forEach(
    request =>
      request.timeout <= ms &&
      unanswered.delete(request) &&
      request.ontimeout(),
  );
