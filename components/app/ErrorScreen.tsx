import type { FallbackProps } from 'react-error-boundary';

export function ErrorScreen(_props: FallbackProps): null {
  return null;
}
