import { assertPostgresReachable } from '@bus/dev-server/databases';
import { runCommand } from '@bus/server/commands/process';

await runCommand(assertPostgresReachable);
