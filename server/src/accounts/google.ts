import {ApiError, email as emailField} from '@running-q/contract';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {accountFor, createAccount} from './accounts';

export type GoogleIdentity = {subject: string; email: string | null};
export type GoogleVerifier = (idToken: string) => Promise<GoogleIdentity>;

const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs';

export const googleVerifier = (
  clientIds: string[],
  keysUrl = GOOGLE_KEYS,
): GoogleVerifier => {
  const keys = createRemoteJWKSet(new URL(keysUrl));

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch(error => {
      const tokenIsAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenIsAtFault ? error : new ApiError('google_unavailable');
    });

  return async idToken => {
    const {payload} = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      audience: clientIds,
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      requiredClaims: ['sub', 'exp'],
    }).catch(error => {
      throw error instanceof ApiError
        ? error
        : ApiError.invalid({
            idToken: "Google didn't confirm this sign-in. Please try again.",
          });
    });

    // Any other address may have changed hands since Google checked it.
    const email = emailField.safeParse(payload.email).data;
    const googleIsAuthority =
      email?.endsWith('@gmail.com') ||
      (payload.email_verified === true && Boolean(payload.hd));
    return {
      subject: String(payload.sub),
      email: email && googleIsAuthority ? email : null,
    };
  };
};

const selectBySubject = sql<number>`SELECT user_id FROM credentials WHERE google_subject = @subject`;
const linkSubject = sql`
  UPDATE credentials SET google_subject = @subject WHERE user_id = @userId AND google_subject ISNULL`;

export const accountForGoogle = (
  tx: Tx,
  {subject, email}: GoogleIdentity,
): number => {
  const known = tx.value(selectBySubject, {subject});
  if (known) {
    return known;
  }
  // An address that has passed to a new subject does not bring its last holder's account along.
  const userId = email && accountFor(tx, email);
  return userId && tx.run(linkSubject, {userId, subject})
    ? userId
    : createAccount(tx, {email: null, subject});
};
