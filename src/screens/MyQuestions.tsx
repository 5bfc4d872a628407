import Header from '../components/Header';
import PostsBy from '../components/people/PostsBy';
import Screen from '../components/Screen';
import {useSession} from '../contexts/SessionContext';

const MyQuestions = () => (
  <Screen header={<Header title="My Questions" />}>
    <PostsBy userId={useSession().userId} kind="questions" />
  </Screen>
);

export default MyQuestions;
