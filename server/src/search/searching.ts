import {
  ApiError,
  LIMITS,
  type Profile,
  type QuestionRow,
  type SearchQuery,
} from '@running-q/contract';
import type {Member, MembersQuery} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import {MEMBER_JSON} from '../moderation/members';
import {PROFILE_JSON} from '../people/profiles';
import {QUESTION_ROW_FIELDS} from '../questions/lists';
import type {Reader} from '../store/connection';
import {EMPTY_PAGE, jsonPage, list} from '../store/page';
import {notBlocked, QUESTION_LISTED} from '../visibility';
import {searchRowid, type Group} from './indexing';
import {toMatch, wordsOf} from './tokens';

const searchWords = (typed: string) => {
  const words = wordsOf(typed);
  if (words.length > LIMITS.searchWords) {
    throw ApiError.invalid({
      q: `Search for at most ${LIMITS.searchWords} words.`,
    });
  }
  return words;
};

const MATCHES_BEFORE_CURSOR = `s.tokens MATCH @match AND s.rowid > ${searchRowid('@before')}`;

const selectQuestions = list<QuestionRow>`
  SELECT q.id, json_object(${QUESTION_ROW_FIELDS})
  FROM question_search s
  CROSS JOIN questions q ON q.id = -s.rowid
  CROSS JOIN users u ON u.id = q.author_id
  WHERE ${MATCHES_BEFORE_CURSOR} AND ${QUESTION_LISTED}
  ORDER BY s.rowid`;

const selectPeople = <Item>(json: string, condition: string) => list<Item>`
  SELECT u.id, ${json}
  FROM people_search s
  CROSS JOIN users u ON u.id = -s.rowid
  CROSS JOIN profiles p ON p.user_id = u.id
  WHERE ${MATCHES_BEFORE_CURSOR} AND ${condition}
  ORDER BY s.rowid`;

const selectAnswerers = selectPeople<Profile>(PROFILE_JSON, notBlocked('u.id'));
const selectMembers = selectPeople<Member>(MEMBER_JSON, 'TRUE');

const matchPeople = (words: string[][], group: Group) =>
  toMatch(words, [group]);

export const search = (
  db: Reader,
  viewer: Viewer,
  {type, q, category, cursor}: SearchQuery,
) => {
  const words = searchWords(q);
  if (words.length === 0) {
    return EMPTY_PAGE;
  }
  return type === 'answerers'
    ? jsonPage(db, selectAnswerers, {
        viewer: viewer.id,
        cursor,
        match: matchPeople(words, 'ranked'),
      })
    : jsonPage(db, selectQuestions, {
        viewer: viewer.id,
        cursor,
        match: toMatch(words, category ? [category] : []),
      });
};

/** For administrators. With no words it lists the whole group. */
export const searchMembers = (db: Reader, {q, group, cursor}: MembersQuery) =>
  jsonPage(db, selectMembers, {
    cursor,
    match: matchPeople(searchWords(q), group ?? 'member'),
  });
