import {ApiError} from '@running-q/contract';
import type {RouteSpec} from '@running-q/contract/routes';
import type {Viewer} from '../accounts/sessions';

export const bearerToken = (authorization = '') =>
  /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';

/** The one gate before every route that needs a sign-in. */
export const admit = (
  viewer: Viewer | undefined,
  spec: RouteSpec,
  isWrite: boolean,
): Viewer => {
  if (!viewer) {
    throw new ApiError('unauthenticated');
  }
  if (spec.access === 'admin' && !viewer.isAdmin) {
    throw new ApiError('forbidden');
  }
  if (spec.access === 'member' && !viewer.onboarded) {
    throw new ApiError('onboarding_required');
  }
  if (
    viewer.suspended &&
    (spec.access === 'admin' || (isWrite && !spec.whileSuspended))
  ) {
    throw new ApiError('suspended');
  }
  return viewer;
};
