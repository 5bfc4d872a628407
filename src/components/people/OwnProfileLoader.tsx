import type {ComponentType} from 'react';
import type {Profile} from '@running-q/contract';
import {useProfileToEdit} from '../../api/people';
import {useSession} from '../../contexts/SessionContext';
import Header from '../Header';
import NotLoaded from '../NotLoaded';
import Screen from '../Screen';
import Scroller from '../Scroller';

/** Loads one's own profile, then shows a form that starts from it. */
const OwnProfileLoader = ({
  title,
  Form,
}: {
  title: string;
  Form: ComponentType<Profile>;
}) => {
  const profile = useProfileToEdit(useSession().userId);
  return (
    <Screen header={<Header title={title} />}>
      <Scroller>
        {profile.data ? (
          <Form {...profile.data} />
        ) : (
          <NotLoaded source={profile} />
        )}
      </Scroller>
    </Screen>
  );
};

export default OwnProfileLoader;
