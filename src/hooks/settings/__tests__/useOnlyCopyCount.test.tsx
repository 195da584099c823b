import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { NetworkError } from '@/src/api/errors';
import { createQueryClient } from '@/src/hooks/queryClient';
import { useOnlyCopyCount } from '@/src/hooks/settings/useOnlyCopyCount';
import { ServicesContext } from '@/src/hooks/useServices';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

test('the count is unknown after a failed first sync', async () => {
  const { services } = await createTestAccountServices();
  await expect(services.sync.syncAccount()).rejects.toThrow(NetworkError);
  const queryClient = createQueryClient(services.crashReporter);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );

  const { result } = renderHook(useOnlyCopyCount, { wrapper });

  await waitFor(() => expect(result.current).toBe('unknown'));
});
