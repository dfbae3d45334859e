import { spawn } from 'node:child_process';
import { statSync } from 'node:fs';
import type { Bundle } from './bundles';
import { succeed } from './expo';

const compilers: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Hermes ships no compiler for Arm Linux. */
export const makesBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Writes a bundle's bytecode beside it, as a store build does. Resolves to its size in bytes. */
export async function compile({ file }: Pick<Bundle, 'file'>): Promise<number> {
  const hermesc = require.resolve(`hermes-compiler/hermesc/${compilers[process.platform]}`);
  const bytecode = file.replace(/\.js$/, '.hbc');
  const args = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, file];
  await succeed(spawn(hermesc, args, { stdio: 'inherit' }));
  return statSync(bytecode).size;
}
