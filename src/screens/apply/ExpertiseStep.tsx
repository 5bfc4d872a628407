import {LIMITS} from '@running-q/contract';
import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import Field from '../../components/form/Field';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import {SUGGESTED_EXPERTISE, type ApplicationControl} from './applicationForm';

const ExpertiseStep = ({control}: {control: ApplicationControl}) => {
  const {field, fieldState} = useController({control, name: 'expertise'});
  const toggle = (area: string) =>
    field.onChange(
      field.value.includes(area)
        ? field.value.filter(other => other !== area)
        : [...field.value, area],
    );

  return (
    <>
      <Field
        hint={`Choose up to ${LIMITS.expertiseAreas}, your own included.`}
        error={fieldState.error?.message}>
        <Row wrap gap="xs">
          {SUGGESTED_EXPERTISE.map(area => (
            <Chip
              key={area}
              role="checkbox"
              label={area}
              chosen={field.value.includes(area)}
              onPress={() => toggle(area)}
            />
          ))}
        </Row>
      </Field>
      <TextField
        control={control}
        name="ownExpertise"
        label="Other areas (optional)"
        hint="Separate several with commas."
      />
    </>
  );
};

export default ExpertiseStep;
