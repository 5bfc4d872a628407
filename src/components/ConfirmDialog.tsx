import Confirmation, {type ConfirmationProps} from './Confirmation';
import Dialog from './Dialog';

const ConfirmDialog = ({
  title,
  ...confirmation
}: ConfirmationProps & {title: string}) => (
  <Dialog title={title} onClose={confirmation.onClose}>
    <Confirmation {...confirmation} />
  </Dialog>
);

export default ConfirmDialog;
