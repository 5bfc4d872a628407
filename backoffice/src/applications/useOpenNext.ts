import {useLocation} from 'wouter';
import {call} from '../api/client';
import {useAdministrator} from '../signIn/AdministratorsOnly';

/** Looks at the page of the queue that follows this application, whose id is that page's cursor, then at the first. */
const findNext = async (currentId: string, administratorId: string) => {
  for (const cursor of [currentId, undefined]) {
    const {items} = await call('GET /admin/applications', {
      query: {status: 'pending', cursor},
    });
    const next = items.find(
      ({id, photoNeeded, applicant}) =>
        id !== currentId && !photoNeeded && applicant.id !== administratorId,
    );
    if (next) {
      return next;
    }
  }
  return null;
};

/** Opens the next application that this administrator could approve, or else the queue. */
export const useOpenNext = (currentId: string) => {
  const administrator = useAdministrator();
  const [, navigate] = useLocation();

  return async () => {
    // A failed look must not pass for a failed decision. The queue will show the fault.
    const next = await findNext(currentId, administrator.id).catch(() => null);
    const isStillHere = window.location.pathname.endsWith(
      `/applications/${currentId}`,
    );
    if (isStillHere) {
      navigate(next ? `/applications/${next.id}` : '/applications');
    }
  };
};
