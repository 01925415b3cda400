import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'locales', 'package.json', 'plugins'];

/** Runs `expo prebuild` offline on a copy of the project, and returns the copy's directory. */
export function generateNativeProjects(): string {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'riffle-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
  return outputDirectory;
}

/** The given file of every installed package that has it, such as its Android manifest. */
export function findLibraryFiles(pathInPackage: string): string[] {
  return listPackageDirectories()
    .map((directory) => path.join(directory, pathInPackage))
    .filter((filePath) => fs.existsSync(filePath));
}

function listPackageDirectories(): string[] {
  const listDirectory = (directory: string): string[] =>
    fs.readdirSync(directory).map((name) => path.join(directory, name));

  return listDirectory(path.join(PROJECT_ROOT, 'node_modules')).flatMap((directory) =>
    path.basename(directory).startsWith('@') ? listDirectory(directory) : directory,
  );
}
