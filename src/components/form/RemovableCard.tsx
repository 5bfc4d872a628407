import type {ReactNode} from 'react';
import Card from '../Card';
import Heading from '../Heading';
import IconButton from '../IconButton';
import Row from '../Row';

type Props = {title: string; onRemove?: () => void; children: ReactNode};

/** One of a form's repeating groups of fields. */
const RemovableCard = ({title, onRemove, children}: Props) => (
  <Card tinted>
    <Row spread>
      <Heading>{title}</Heading>
      {onRemove && (
        <IconButton
          icon="trash-alt"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      )}
    </Row>
    {children}
  </Card>
);

export default RemovableCard;
