import {useImage} from '../api/queries';
import BlobImage from '../components/BlobImage';
import Loaded from '../components/Loaded';

const QuestionImage = ({questionId}: {questionId: string}) => {
  const image = useImage('GET /admin/questions/:id/image', questionId);
  return (
    <Loaded query={image}>
      {blob => <BlobImage blob={blob} alt="Attached to the question" />}
    </Loaded>
  );
};

export default QuestionImage;
