import type {ApplicationStatus} from '@running-q/contract';
import type {
  ApplicationReview,
  QueuedApplication,
} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {found, parseJson} from '../store/sql';
import {grade, suggestRank} from './ageGrade';
import {APPLICATION_FIELDS, listApplicationsOf} from './applications';
import {refusalToDecide, standingOf} from './standing';

const selectQueued = (condition: string) => list<QueuedApplication>`
  SELECT p.id, json_object(${APPLICATION_FIELDS}, 'applicant', ${asPerson('u')})
  FROM applications p CROSS JOIN users u ON u.id = p.user_id
  WHERE ${condition}
  ORDER BY p.id`;

const selectAll = selectQueued('p.id > @after');
const selectByStatus = selectQueued('p.id > @after AND p.status = @status');
const selectOne = selectQueued('p.id = @applicationId');

export const listQueue = (
  db: Reader,
  query: {status?: ApplicationStatus; cursor?: number},
) => jsonPage(db, query.status ? selectByStatus : selectAll, query);

export const reviewApplication = (
  db: Reader,
  admin: Viewer,
  applicationId: number,
): ApplicationReview => {
  const standing = standingOf(db, applicationId);
  const application = found(
    parseJson(jsonPage(db, selectOne, {applicationId})).items[0],
  );
  const achievements = application.achievements.map(grade);
  const mayDecide = !refusalToDecide(admin, standing);
  return {
    ...application,
    achievements,
    suggestedRank: suggestRank(achievements),
    earlier: parseJson(listApplicationsOf(db, standing.userId, applicationId))
      .items,
    can: {
      approve: mayDecide && !application.photoNeeded,
      reject: mayDecide,
      requestPhoto: mayDecide,
    },
  };
};
