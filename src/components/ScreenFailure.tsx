import {useNavigation} from '@react-navigation/native';
import type {FallbackProps} from 'react-error-boundary';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import Scroller from './Scroller';

const ScreenFailure = ({resetErrorBoundary}: FallbackProps) => {
  const navigation = useNavigation();
  return (
    <Screen>
      <Scroller>
        <EmptyState
          icon="exclamation-circle"
          title="Something went wrong"
          advice="This screen couldn't be shown. Your drafts are safe."
        />
        <Button label="Try again" icon="redo" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button kind="outline" label="Go back" onPress={navigation.goBack} />
        )}
      </Scroller>
    </Screen>
  );
};

export default ScreenFailure;
