import type {Application} from '@running-q/contract';
import {useImage} from '../api/queries';
import Loaded from '../components/Loaded';
import Section from '../components/Section';
import PhotoViewer from './PhotoViewer';

const StoredPhoto = ({applicationId}: {applicationId: string}) => {
  const photo = useImage('GET /admin/applications/:id/id-image', applicationId);
  return (
    <>
      <Loaded query={photo}>{blob => <PhotoViewer photo={blob} />}</Loaded>
      <small className="muted">
        Each view is recorded in the audit log. A decision deletes the photo.
      </small>
    </>
  );
};

const IdentityPhoto = ({
  application: {id, status, photoNeeded, reason},
}: {
  application: Application;
}) => (
  <Section title="Identity photo">
    {status === 'pending' && !photoNeeded && <StoredPhoto applicationId={id} />}
    {photoNeeded && (
      <>
        <p className="note caution">
          The applicant was asked for a new photo, and can be approved once it
          arrives.
        </p>
        <blockquote>{reason}</blockquote>
      </>
    )}
    {status !== 'pending' && (
      <p className="muted">Deleted when the application was decided.</p>
    )}
  </Section>
);

export default IdentityPhoto;
