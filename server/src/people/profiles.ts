import type {
  Application,
  Profile,
  ProfileEdit,
  PublicAchievement,
  RunnerProfile,
} from '@running-q/contract';
import {readMe} from '../accounts/accounts';
import type {Viewer} from '../accounts/sessions';
import {indexPerson} from '../search/indexing';
import type {Reader} from '../store/connection';
import {asBoolean, asId} from '../store/fragments';
import {found, parseJson, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';
import {notBlocked} from '../visibility';

/** From users u and their profiles p. */
export const PROFILE_JSON = `json_object(
  'id', ${asId('u.id')}, 'nickname', u.nickname, 'rank', u.rank, 'selfIntro', p.self_intro,
  -- Screening vouches for these, so they show only while the rank stands.
  'expertise', json(iif(u.rank NOTNULL, p.expertise, '[]')),
  'achievements', json(iif(u.rank NOTNULL, p.achievements, '[]')),
  'runnerProfile', json(iif(u.id = @viewer OR p.runner_profile ->> 'isPublic', p.runner_profile)),
  'following', ${asBoolean('EXISTS (SELECT 1 FROM follows WHERE follower_id = @viewer AND followee_id = u.id)')},
  'answerCount', u.answer_count, 'bestAnswerCount', u.best_answer_count)`;

const VISIBLE_USER = `FROM profiles p JOIN users u ON u.id = p.user_id WHERE p.user_id = @userId AND ${notBlocked('@userId')}`;

const selectProfile = sql<
  Json<Profile>
>`SELECT ${PROFILE_JSON} ${VISIBLE_USER}`;
const selectVisible = sql<1>`SELECT 1 ${VISIBLE_USER}`;

export const viewProfile = (db: Reader, viewer: Viewer, userId: number) =>
  found(db.value(selectProfile, {viewer: viewer.id, userId}));

export const requireVisibleUser = (
  db: Reader,
  viewer: Viewer,
  userId: number,
) => {
  found(db.value(selectVisible, {viewer: viewer.id, userId}));
};

const updateNickname = sql`UPDATE users SET nickname = coalesce(@nickname, nickname) WHERE id = @userId`;
const updateIntro = sql`UPDATE profiles SET self_intro = coalesce(@selfIntro, self_intro) WHERE user_id = @userId`;

export const editProfile = (
  tx: Tx,
  userId: number,
  {nickname, selfIntro}: ProfileEdit,
) => {
  tx.run(updateNickname, {userId, nickname});
  tx.run(updateIntro, {userId, selfIntro});
  indexPerson(tx, userId);
  return readMe(tx, userId);
};

const updateRunnerProfile = sql`UPDATE profiles SET runner_profile = @json WHERE user_id = @userId`;

export const saveRunnerProfile = (
  tx: Tx,
  userId: number,
  runnerProfile: RunnerProfile,
) => {
  tx.run(updateRunnerProfile, {userId, json: JSON.stringify(runnerProfile)});
  return runnerProfile;
};

const selectPublished = sql<{
  achievements: Json<PublicAchievement[]>;
  expertise: Json<string[]>;
}>`
  SELECT achievements, expertise FROM profiles WHERE user_id = @userId`;
const updatePublished = sql`UPDATE profiles SET achievements = @achievements, expertise = @expertise WHERE user_id = @userId`;

const withoutRepeats = (items: unknown[]) =>
  `[${[...new Set(items.map(item => JSON.stringify(item)))]}]`;

/** Adds an approved application to the profile, less the result link, the division and the age. */
export const publishAchievements = (
  tx: Tx,
  userId: number,
  {achievements, expertise}: Application,
) => {
  const published = found(tx.get(selectPublished, {userId}));
  const added = achievements.map(({event, timeSec, date, raceName}) => ({
    event,
    timeSec,
    date,
    raceName,
  }));
  tx.run(updatePublished, {
    userId,
    achievements: withoutRepeats([
      ...parseJson(published.achievements),
      ...added,
    ]),
    expertise: withoutRepeats([
      ...parseJson(published.expertise),
      ...expertise,
    ]),
  });
};
