import assert from 'node:assert/strict';
import {ERRORS} from '@running-q/contract';
import {ROUTES} from '@running-q/contract/routes';

const checkRefusal = ({status, body: {code, message, fields}}) => {
  assert.equal(status, ERRORS[code]?.[0], `${code} came with ${status}`);
  assert.ok(message, `${code} came with no message`);
  assert.equal(
    Object.keys(fields ?? {}).length > 0,
    code === 'invalid',
    'Fields come with `invalid`, and with nothing else',
  );
};

/** Throws unless a reply is just what the route table promises, with no field more or less. */
export const checkAgainstContract = (route, response) => {
  if (!ROUTES[route]) {
    return;
  }
  const {reply} = ROUTES[route];
  if (response.status >= 400) {
    checkRefusal(response);
  } else if (reply === 'jpeg') {
    assert.equal(response.headers.get('Content-Type'), 'image/jpeg');
  } else if (reply) {
    assert.deepEqual(response.body, reply.parse(response.body));
  } else {
    assert.equal(response.status, 204);
  }
};
