import express from 'express';
import { mkdirSync, rmSync } from 'node:fs';

import { runManagementCommand, runStack } from '@/dev/launcher/stack';

import { PREVIEW_DIRECTORY, PREVIEW_PORT, stackConfig } from './stackConfig';

rmSync(stackConfig.dataDirectory, { recursive: true, force: true });
mkdirSync(stackConfig.dataDirectory, { recursive: true });
runManagementCommand(stackConfig, 'create_database --reset');
runManagementCommand(stackConfig, 'migrate --verbosity 0');
runManagementCommand(stackConfig, 'seed_demo');

express().use(express.static(PREVIEW_DIRECTORY)).listen(PREVIEW_PORT, '127.0.0.1');

runStack(stackConfig, []).then(
  () => process.exit(0),
  () => process.exit(1),
);
