import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(existsSync);
}

/** Throws an error that names each program that the emulators need and that is not on PATH. */
export function checkEmulatorPrerequisites(): void {
  const messages = [
    !findExecutable('java') && 'java is not on PATH. The Firestore emulator needs Java 17 or later.',
    !findExecutable('firebase') &&
      'firebase is not on PATH. Install the Firebase CLI: npm install --global firebase-tools@14',
  ].filter(Boolean);
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (executablePath === undefined) {
    throw new Error('chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH to Chromium or Chrome.');
  }
  return executablePath;
}

export function warnOfOptionalPrerequisites(): void {
  if (!findExecutable('pdftoppm')) {
    console.warn('pdftoppm is not on PATH, so the preview cannot show PDF pages. It is part of Poppler.');
  }
}
