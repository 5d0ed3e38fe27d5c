import { createFakeFiles } from '../fakes/createFakeFiles.js';

export const browserFiles = createFakeFiles();
