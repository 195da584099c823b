import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { useFocusedLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { ServicesContext } from '@/src/hooks/useServices';

const Stack = createNativeStackNavigator();

function ClipCountScreen({ route }) {
  const { data } = useFocusedLibraryQuery([route.name], (database) =>
    database.getAll('SELECT id FROM clips'),
  );
  return <Text>{`${route.name}: ${data?.length}`}</Text>;
}

/** Opens the screen "Top" over "Bottom", then inserts one clip. */
async function insertClipUnderTopScreen() {
  const database = await createTestDatabase();
  const queryClient = createQueryClient({ reportError: jest.fn() });
  refetchLibraryOnWrite(queryClient, database);
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <ServicesContext value={{ userId: 'user', database }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Bottom" component={ClipCountScreen} />
            <Stack.Screen name="Top" component={ClipCountScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await screen.findByText('Bottom: 0');
  await act(async () => navigation.navigate('Top'));
  await act(() => insertTestClip(database));
  await screen.findByText('Top: 1');
  return navigation;
}

test("a write does not refetch a covered screen's query", async () => {
  await insertClipUnderTopScreen();

  expect(screen.getByText('Bottom: 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a screen shows the write when it regains focus', async () => {
  const navigation = await insertClipUnderTopScreen();

  await act(async () => navigation.goBack());

  expect(await screen.findByText('Bottom: 1')).toBeOnTheScreen();
});
