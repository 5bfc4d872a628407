import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {queryClient} from './api/queryClient';
import Toast from './components/Toast';
import NoticeProvider from './contexts/NoticeContext';
import PushProvider from './contexts/PushContext';
import SessionProvider from './contexts/SessionContext';
import AppNavigator from './navigation/AppNavigator';
import type {PushGateway} from './push/PushGateway';
import {socketGateway} from './push/socketGateway';

const App = ({gateway = socketGateway}: {gateway?: PushGateway}) => (
  <QueryClientProvider client={queryClient}>
    <NoticeProvider>
      <SessionProvider>
        <PushProvider gateway={gateway}>
          {/* Innermost, because it renders nothing when iOS starts the app in the background, and push must still run. */}
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="dark-content" />
            <AppNavigator />
            <Toast />
          </SafeAreaProvider>
        </PushProvider>
      </SessionProvider>
    </NoticeProvider>
  </QueryClientProvider>
);

export default App;
