import {DIVISION_LABELS, EVENT_LABELS, LIMITS} from '@running-q/contract';
import {useFieldArray} from 'react-hook-form';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import PickerField from '../../components/form/PickerField';
import RaceTimeField from '../../components/form/RaceTimeField';
import RemovableCard from '../../components/form/RemovableCard';
import TextField from '../../components/form/TextField';
import {BLANK_ACHIEVEMENT, type ApplicationControl} from './applicationForm';

export const PUBLIC_ACHIEVEMENTS =
  'Approved achievements are public. A race, a date and a time can be enough to identify you.';

const AchievementFields = ({
  control,
  index,
}: {
  control: ApplicationControl;
  index: number;
}) => {
  const at = `achievements.${index}` as const;
  return (
    <>
      <PickerField
        control={control}
        name={`${at}.event`}
        label="Event"
        labels={EVENT_LABELS}
      />
      <RaceTimeField
        control={control}
        name={`${at}.timeSec`}
        eventName={`${at}.event`}
        label="Time"
      />
      <TextField
        control={control}
        name={`${at}.raceName`}
        label="Race name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={`${at}.date`}
        label="Race date"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Callout
        icon="lock"
        message="The rest is optional and helps the reviewer. Only you and administrators see it."
      />
      <TextField
        control={control}
        name={`${at}.resultUrl`}
        label="Link to the official result"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PickerField
        control={control}
        name={`${at}.division`}
        label="Division"
        unset="Not given"
        labels={DIVISION_LABELS}
      />
      <TextField
        control={control}
        name={`${at}.age`}
        label="Age on race day"
        inputMode="numeric"
      />
    </>
  );
};

const AchievementsStep = ({control}: {control: ApplicationControl}) => {
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'achievements',
  });
  return (
    <>
      <Callout tone="highlight" icon="eye" message={PUBLIC_ACHIEVEMENTS} />
      {fields.map(({id}, index) => (
        <RemovableCard
          key={id}
          title={`Achievement ${index + 1}`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}>
          <AchievementFields control={control} index={index} />
        </RemovableCard>
      ))}
      {fields.length < LIMITS.achievements && (
        <Button
          kind="outline"
          icon="plus"
          label="Add another achievement"
          onPress={() => append(BLANK_ACHIEVEMENT)}
        />
      )}
    </>
  );
};

export default AchievementsStep;
