import {ApiError, requestLine} from '@running-q/contract';
import sharp from 'sharp';
import {checkAgainstContract} from './wireCheck';

export const SAMPLE_QUESTION = {
  category: 'training',
  title: 'How long should my long run be?',
  body: 'My first marathon is twelve weeks away and my longest run so far is 18 km.',
};

export const SAMPLE_ANSWER =
  'I built up to 32 km, three weeks before the race.';

export const SAMPLE_APPLICATION = {
  achievements: [
    {
      event: 'full',
      timeSec: 9570,
      date: '2025-10-26',
      raceName: 'Harbour Marathon',
    },
  ],
  expertise: ['Marathon'],
};

export const samplePhoto = ({width = 64, height = 48} = {}) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();

const encode = ({body, image}) => {
  if (!image) {
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], {type: 'application/json'});
  }
  const form = new FormData();
  form.set('data', JSON.stringify(body));
  form.set('image', new Blob([image]), 'photo.jpg');
  return form;
};

/** One person's side of the HTTP API. */
export class Runner {
  constructor(url, {token, id, email} = {}) {
    Object.assign(this, {url, token, id, email});
  }

  /** Resolves with the status, headers and body of any reply that the contract allows. */
  async send(route, call = {}) {
    const {method, path} = requestLine(route, call);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...call.headers,
      },
      body: encode(call),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers
      .get('Content-Type')
      ?.startsWith('application/json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString() || 'null') : bytes,
    };
    checkAgainstContract(route, reply);
    return reply;
  }

  /** Resolves with the reply, or rejects with the refusal. */
  async call(route, call = {}) {
    const {status, body} = await this.send(route, call);
    if (status >= 300) {
      throw new ApiError(body.code, body.message, body.fields);
    }
    return body;
  }

  /** Every item of a list, however many pages it takes. */
  async list(route, call = {}) {
    const items = [];
    let cursor;
    do {
      const query = {...call.query, cursor};
      const page = await this.call(route, {...call, query});
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  me() {
    return this.call('GET /me');
  }

  ask(question = {}, image = null) {
    return this.call('POST /questions', {
      body: {...SAMPLE_QUESTION, ...question},
      image,
    });
  }

  feed(query = {}) {
    return this.list('GET /questions', {query});
  }

  search(q, query = {}) {
    return this.list('GET /search', {query: {q, ...query}});
  }

  withdrawQuestion({id}) {
    return this.call('POST /questions/:id/withdraw', {id});
  }

  read({id}) {
    return this.call('GET /questions/:id', {id});
  }

  answer({id}, body = SAMPLE_ANSWER) {
    return this.call('POST /questions/:id/answers', {id, body: {body}});
  }

  edit({id}, body = 'On second thoughts, 30 km was enough for me.') {
    return this.call('PATCH /answers/:id', {id, body: {body}});
  }

  good({id}, good = true) {
    return this.call('POST /answers/:id/good', {id, body: {good}});
  }

  followUp({id}, text = 'How fast did you run it?') {
    return this.call('POST /answers/:id/followup', {id, body: {text}});
  }

  reply({id}, text = 'Slow enough to chat.') {
    return this.call('POST /followups/:id/reply', {id, body: {text}});
  }

  chooseBest({id, questionId}) {
    return this.call('POST /questions/:id/best', {
      id: questionId,
      body: {answerId: id},
    });
  }

  async apply(application = {}) {
    return this.call('POST /applications', {
      body: {...SAMPLE_APPLICATION, ...application},
      image: await samplePhoto(),
    });
  }

  async replacePhoto({id}, size = undefined) {
    return this.call('PUT /applications/:id/id-image', {
      id,
      body: {},
      image: await samplePhoto(size),
    });
  }

  profileOf({id}) {
    return this.call('GET /users/:id', {id});
  }

  follow({id}) {
    return this.call('POST /follows', {body: {userId: id}});
  }

  block({id}) {
    return this.call('POST /blocks', {body: {userId: id}});
  }

  unblock({id}) {
    return this.call('DELETE /blocks/:userId', {id});
  }

  report(targetType, {id}, details = {}) {
    return this.call('POST /reports', {
      body: {targetType, targetId: id, reason: 'spam', ...details},
    });
  }

  async notifications() {
    return (await this.call('GET /notifications')).items;
  }

  /** What a background fetch would bring. */
  events(after = 0) {
    return this.list('GET /push/events', {query: {after}});
  }

  registerPushToken(token) {
    return this.call('POST /push/tokens', {
      body: {token, platform: 'android', appVersion: '1.0'},
    });
  }

  withdrawAccount() {
    return this.call('DELETE /me');
  }

  // What only an administrator can do.

  approve({id}, rank = 'A') {
    return this.call('POST /admin/applications/:id/approve', {
      id,
      body: {rank},
    });
  }

  reject({id}, reason = 'We found no such result.') {
    return this.call('POST /admin/applications/:id/reject', {
      id,
      body: {reason},
    });
  }

  requestPhoto({id}, reason = 'The name is blurred.') {
    return this.call('POST /admin/applications/:id/request-photo', {
      id,
      body: {reason},
    });
  }

  setRank({id}, rank, reason = 'We looked at your results again.') {
    return this.call('PUT /admin/users/:id/rank', {id, body: {rank, reason}});
  }

  /** `type` is question or answer. */
  hide(type, {id}, reason = 'It breaks the terms.') {
    return this.call(`POST /admin/${type}s/:id/hide`, {id, body: {reason}});
  }

  restore(type, {id}) {
    return this.call(`POST /admin/${type}s/:id/restore`, {id});
  }

  suspend({id}, reason = 'Repeated spam.') {
    return this.call('POST /admin/users/:id/suspend', {id, body: {reason}});
  }

  reinstate({id}) {
    return this.call('POST /admin/users/:id/reinstate', {id});
  }
}
