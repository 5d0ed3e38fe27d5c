import { chromium } from 'playwright-core';
import which from 'which';
import { requireCommand } from '../services/prerequisites.js';

const CHROMIUM_COMMAND = process.env.CHROMIUM_PATH ?? 'chromium';

export function launchBrowser() {
  requireCommand(CHROMIUM_COMMAND, 'Install Chromium, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath: which.sync(CHROMIUM_COMMAND),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
