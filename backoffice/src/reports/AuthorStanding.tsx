import {useReply} from '../api/queries';
import Loaded from '../components/Loaded';
import Standing from '../members/Standing';

const AuthorStanding = ({id}: {id: string}) => {
  const author = useReply('GET /admin/users/:id', {id});
  return (
    <Loaded query={author}>{member => <Standing member={member} />}</Loaded>
  );
};

export default AuthorStanding;
