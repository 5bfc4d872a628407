import type {Application, Rank} from '@running-q/contract';
import {useMe} from '../api/account';
import {refresh} from '../api/queryClient';
import {useLatestApplication} from '../api/screening';
import Button from '../components/Button';
import Callout from '../components/Callout';
import Header from '../components/Header';
import MarkAsRead from '../components/MarkAsRead';
import NotLoaded from '../components/NotLoaded';
import Credentials from '../components/people/Credentials';
import ReloadFailure from '../components/ReloadFailure';
import Screen from '../components/Screen';
import Outcome, {isWaitingToReapply} from '../components/screening/Outcome';
import RankCard from '../components/screening/RankCard';
import ScreeningIntro from '../components/screening/ScreeningIntro';
import Scroller from '../components/Scroller';
import type {ScreenProps} from '../navigation/routes';

/** Null while the runner cannot apply. */
const applyLabel = (latest: Application | null, rank: Rank | null) => {
  if (!latest) {
    return 'Start application';
  }
  if (latest.status === 'pending' || isWaitingToReapply(latest)) {
    return null;
  }
  if (rank) {
    return rank === 'S' ? 'Add achievements' : 'Apply for a higher rank';
  }
  return 'Apply again';
};

const ApplicationStatus = ({navigation}: ScreenProps<'ApplicationStatus'>) => {
  const source = useLatestApplication();
  const rank = useMe(me => me.rank);
  const rankReason = useMe(me => me.rankReason);
  const latest = source.data;
  const label = latest === undefined ? null : applyLabel(latest, rank);

  return (
    <Screen
      header={
        <Header title={rank ? 'Answerer Rank' : 'Apply as an Answerer'} />
      }>
      <MarkAsRead type="application_result" source={source} />
      <Scroller onRefresh={() => refresh('GET /applications', 'GET /me')}>
        <ReloadFailure source={source} />
        {rank && <RankCard rank={rank} />}
        {rankReason !== null && (
          <Callout
            tone="highlight"
            message={`An administrator ${rank ? 'changed' : 'revoked'} your rank: ${rankReason}`}
          />
        )}
        {latest === undefined && <NotLoaded source={source} />}
        {latest === null && <ScreeningIntro />}
        {latest && <Outcome application={latest} />}
        {label !== null && (
          <Button
            label={label}
            onPress={() =>
              navigation.navigate('ApplicationWizard', {
                previous: latest ?? null,
              })
            }
          />
        )}
        {latest && <Credentials {...latest} />}
      </Scroller>
    </Screen>
  );
};

export default ApplicationStatus;
