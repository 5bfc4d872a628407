import type {Profile} from '@running-q/contract';
import {useFollow} from '../../api/people';
import Button from '../Button';

const FollowButton = ({profile: {id, following}}: {profile: Profile}) => {
  const setFollowing = useFollow(id);
  return following ? (
    <Button
      kind="outline"
      icon="check"
      label="Unfollow"
      onPress={() => setFollowing(false)}
    />
  ) : (
    <Button icon="plus" label="Follow" onPress={() => setFollowing(true)} />
  );
};

export default FollowButton;
