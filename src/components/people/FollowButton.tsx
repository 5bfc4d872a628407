import type {Profile} from '@running-q/contract';
import {useFollow} from '../../api/people';
import {useShowFailure} from '../../contexts/NoticeContext';
import Button from '../Button';

const FollowButton = ({profile: {id, following}}: {profile: Profile}) => {
  const setFollowing = useFollow(id);
  const showFailure = useShowFailure();
  const toggle = () => setFollowing(!following).catch(showFailure);
  return following ? (
    <Button kind="outline" icon="check" label="Unfollow" onPress={toggle} />
  ) : (
    <Button icon="plus" label="Follow" onPress={toggle} />
  );
};

export default FollowButton;
