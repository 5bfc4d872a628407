import {LENGTHS, profileEdit, type Profile} from '@running-q/contract';
import {useEditProfile} from '../api/account';
import ActionButton from '../components/ActionButton';
import FormExit from '../components/form/FormExit';
import TextField from '../components/form/TextField';
import {useSchemaForm} from '../components/form/useSchemaForm';
import {useSubmit} from '../components/form/useSubmit';
import OwnProfileLoader from '../components/people/OwnProfileLoader';

const ProfileForm = ({nickname, selfIntro}: Profile) => {
  const editProfile = useEditProfile();
  const form = useSchemaForm(profileEdit, {nickname, selfIntro});
  const save = useSubmit(form, body => editProfile({body}));
  return (
    <>
      <TextField
        control={form.control}
        name="nickname"
        label="Nickname"
        length={LENGTHS.nickname}
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="selfIntro"
        label="Self-introduction"
        length={LENGTHS.selfIntro}
        multiline
      />
      <ActionButton action={save} label="Save" />
      <FormExit control={form.control} />
    </>
  );
};

const ProfileEditor = () => (
  <OwnProfileLoader title="Edit Profile" Form={ProfileForm} />
);

export default ProfileEditor;
