import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { Text } from 'react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { ServicesContext } from '@/src/hooks/useServices';
import type { AccountServices } from '@/src/services/account/accountServices';
import type { AppServices } from '@/src/services/appServices';
import { dialogStore } from '@/src/store/dialogStore';
import { dismissToast } from '@/src/store/toastStore';

// On a cold cache, transforming React Native's lazy modules outlasts the default timeout of 1 s.
configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders `Screen` above a screen with the text "Previous screen", which going back reveals.
 * `onNavigate` receives the `{ name, params }` of each navigation to any other route.
 */
export async function renderScreen(
  Screen: (props: never) => ReactNode,
  services: AppServices | AccountServices,
  params?: object,
) {
  dismissToast();
  dialogStore.setState({ requests: [] });
  const queryClient = createQueryClient(services.crashReporter);
  // Garbage-collection timers would keep Jest from exiting.
  queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  if ('database' in services) refetchLibraryOnWrite(queryClient, services.database);
  const onNavigate = jest.fn<void, [unknown]>();

  await renderAsync(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
          onUnhandledAction={({ payload }) => onNavigate(payload)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Current" component={Screen as ComponentType} />
          </Stack.Navigator>
          <DialogHost />
          <ToastHost />
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { onNavigate, queryClient };
}
