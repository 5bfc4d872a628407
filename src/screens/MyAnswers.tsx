import Header from '../components/Header';
import PostsBy from '../components/people/PostsBy';
import Screen from '../components/Screen';
import {useSession} from '../contexts/SessionContext';

const MyAnswers = () => (
  <Screen header={<Header title="My Answers" />}>
    <PostsBy userId={useSession().userId} kind="answers" />
  </Screen>
);

export default MyAnswers;
