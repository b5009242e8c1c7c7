import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '@bus/dev-server/expo-cli';
import { z } from 'zod';

const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e)\/|\/react-native-web\/|\.test\.tsx?$/;
// Hermes ships no bytecode compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function checkModules(bundlePath: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  assert.ok(
    sources.some((source) => /^\/?apps\/mobile\/src\/adapters\//.test(source)),
    `${bundlePath} contains no production adapter`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
    [],
  );
}

/** Exports the production entry for both platforms, and checks the bundles' modules and size. */
export async function checkBundles(appDirectory: string, outputDirectory: string): Promise<void> {
  const args = [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await runExpo(appDirectory, CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode']);

  const { fileMetadata } = metadataSchema.parse(
    JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8')),
  );
  await checkModules(join(outputDirectory, fileMetadata.android.bundle));
  await checkModules(join(outputDirectory, fileMetadata.ios.bundle));
  if (!CAN_COMPILE_BYTECODE) return;

  const { size } = await stat(join(outputDirectory, fileMetadata.android.bundle));
  console.log(`Android bytecode: ${size} bytes`);
  assert.ok(
    size <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`,
  );
}
