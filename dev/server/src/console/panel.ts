import type { Api } from '@bus/server/http/api';
import type { DevEnvironment } from '../environment';

/** A button that posts `body` to `path`, one of the panel's endpoints. */
interface PanelAction {
  label: string;
  path: string;
  body: object;
}

export interface PanelRow {
  text: string;
  actions: PanelAction[];
}

/** One section of the dev console. Tests control the fakes through the same endpoints. */
export interface ConsolePanel {
  title: string;
  registerEndpoints(api: Api, environment: DevEnvironment): void;
  listRows(environment: DevEnvironment): Promise<PanelRow[]>;
}
