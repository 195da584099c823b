import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Reports the focused input to the enclosing sheet. The value is null outside a sheet. */
export const SheetInputContext = createContext<((input: HostInstance | null) => void) | null>(null);
