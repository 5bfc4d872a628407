import type {Me, SignedIn} from '@running-q/contract';
import {UNREAD_COUNT} from '../push/notifications';
import {indexPerson} from '../search/indexing';
import type {Reader} from '../store/connection';
import {asBoolean, asId} from '../store/fragments';
import {found, parseJson, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';
import {startSession, type Viewer} from './sessions';

export type Credentials = {email: string | null; subject: string | null};

const insertUser = sql`INSERT INTO users (created_at) VALUES (@now)`;
const insertCredentials = sql`INSERT INTO credentials (user_id, email, google_subject) VALUES (@userId, @email, @subject)`;

export const createAccount = (tx: Tx, credentials: Credentials): number => {
  const userId = tx.insert(insertUser, {now: tx.now});
  tx.run(insertCredentials, {...credentials, userId});
  return userId;
};

const selectByEmail = sql<number>`SELECT user_id FROM credentials WHERE email = @email`;

export const findAccount = (db: Reader, email: string) =>
  db.value(selectByEmail, {email});

/** The address's account, made on first use. */
export const accountFor = (tx: Tx, email: string): number =>
  findAccount(tx, email) ?? createAccount(tx, {email, subject: null});

const selectCredentials = sql<Credentials>`SELECT email, google_subject AS subject FROM credentials WHERE user_id = @userId`;

export const credentialsOf = (db: Reader, userId: number) =>
  found(db.get(selectCredentials, {userId}));

const selectMe = sql<Json<Me>>`
  SELECT json_object(
    'id', ${asId('u.id')},
    'nickname', u.nickname,
    'email', c.email,
    'hasPassword', ${asBoolean('c.password_hash NOTNULL')},
    'onboarded', ${asBoolean('u.terms_accepted_at NOTNULL')},
    'role', u.role,
    'rank', u.rank,
    'rankReason', u.rank_reason,
    'suspensionReason', u.suspension_reason,
    'points', u.points,
    'openQuestionId', (SELECT ${asId('id')} FROM questions WHERE author_id = u.id AND status IN ('open', 'full')),
    'applicationPending', ${asBoolean("EXISTS (SELECT 1 FROM applications WHERE user_id = u.id AND status = 'pending')")},
    'unreadCount', (${UNREAD_COUNT}),
    'newestSeq', u.newest_seq)
  FROM users u JOIN credentials c ON c.user_id = u.id
  WHERE u.id = @viewer`;

export const readMe = (db: Reader, userId: number) =>
  found(db.value(selectMe, {viewer: userId}));

export const signIn = (tx: Tx, userId: number): SignedIn => ({
  token: startSession(tx, userId),
  user: parseJson(readMe(tx, userId)),
});

const acceptTerms = sql`
  UPDATE users SET nickname = @nickname, terms_accepted_at = coalesce(terms_accepted_at, @now) WHERE id = @userId`;
const insertProfile = sql`INSERT INTO profiles (user_id) VALUES (@userId) ON CONFLICT DO NOTHING`;

export const onboard = (tx: Tx, {id: userId}: Viewer, nickname: string) => {
  tx.run(acceptTerms, {userId, nickname, now: tx.now});
  tx.run(insertProfile, {userId});
  indexPerson(tx, userId);
  return readMe(tx, userId);
};
