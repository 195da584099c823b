import { execSync } from 'node:child_process';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './stackConfig';

/**
 * Bundles the dev entry. `E2E_BUNDLE=development` keeps React's warnings;
 * `E2E_BUNDLE=reuse` serves the previous export.
 */
export default function exportPreview() {
  const mode = process.env.E2E_BUNDLE;
  if (mode === 'reuse') return;
  execSync(`npx expo export --platform web --no-minify ${mode === 'development' ? '--dev' : ''}`, {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
