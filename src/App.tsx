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
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <QueryClientProvider client={queryClient}>
      <NoticeProvider>
        <SessionProvider>
          <PushProvider gateway={gateway}>
            <StatusBar barStyle="dark-content" />
            <AppNavigator />
            <Toast />
          </PushProvider>
        </SessionProvider>
      </NoticeProvider>
    </QueryClientProvider>
  </SafeAreaProvider>
);

export default App;
