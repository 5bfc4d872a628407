import {ApiError, requestLine} from '@running-q/contract';
import sharp from 'sharp';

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

  /** Resolves with the status, headers and body, whatever they are. */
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
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString() || 'null') : bytes,
    };
  }

  /** Resolves with the reply, or rejects with the refusal. */
  async call(route, call = {}) {
    const {status, body} = await this.send(route, call);
    if (status >= 300) {
      throw new ApiError(body.code, body.message, body.fields);
    }
    return body;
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

  read({id}) {
    return this.call('GET /questions/:id', {id});
  }

  answer({id}, body = SAMPLE_ANSWER) {
    return this.call('POST /questions/:id/answers', {id, body: {body}});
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

  block({id}) {
    return this.call('POST /blocks', {body: {userId: id}});
  }

  async notifications() {
    return (await this.call('GET /notifications')).items;
  }
}
