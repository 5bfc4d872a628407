import {useFollows} from '../api/people';
import Header from '../components/Header';
import PagedList from '../components/PagedList';
import PersonCard from '../components/people/PersonCard';
import Screen from '../components/Screen';
import {useSession} from '../contexts/SessionContext';
import type {ScreenProps} from '../navigation/routes';

const SIDES = {
  following: {
    heading: 'Following',
    title: "You don't follow anyone yet",
    advice: "Tap a runner's name to open their profile and follow them.",
  },
  followers: {
    heading: 'Followers',
    title: 'No followers yet',
    advice: 'Runners find you through what you ask and answer.',
  },
};

const Follows = ({
  route: {
    params: {side},
  },
}: ScreenProps<'Follows'>) => {
  const {heading, ...emptiness} = SIDES[side];
  return (
    <Screen header={<Header title={heading} />}>
      <PagedList
        list={useFollows(useSession().userId, side)}
        Item={PersonCard}
        empty={{icon: 'users', ...emptiness}}
      />
    </Screen>
  );
};

export default Follows;
