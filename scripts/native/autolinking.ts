import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { z } from 'zod';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

const projectSchema = z.object({ sourceDir: z.string().optional() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ packageName: z.string(), projects: z.array(projectSchema).default([]) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), projectSchema.nullable()) })),
});

export interface LinkedModule {
  packageName: string;
  /** Android only. */
  projects: z.infer<typeof projectSchema>[];
}

/** Lists the Expo modules and the React Native modules that a build for `platform` links. */
export function listLinkedModules(appDirectory: string, platform: 'android' | 'ios'): LinkedModule[] {
  const runCli = (command: string): unknown =>
    JSON.parse(
      execFileSync(process.execPath, [CLI_PATH, command, '--platform', platform, '--json'], {
        cwd: appDirectory,
        encoding: 'utf8',
      }),
    );

  const { modules } = expoModulesSchema.parse(runCli('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(runCli('react-native-config'));
  const reactNativeModules = Object.entries(dependencies).flatMap(([packageName, { platforms }]) => {
    const project = platforms[platform];
    return project ? [{ packageName, projects: [project] }] : [];
  });
  return [...modules, ...reactNativeModules];
}
