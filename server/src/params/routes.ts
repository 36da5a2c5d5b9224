import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import type { ServerContext } from '../context';
import type { App } from '../http/types';
import { readRobot, writeRobot } from '../robots/access';
import { dismissConflict, queueParamsChange, recordBluetoothWrite } from './commands';

export function registerParamsRoutes(app: App, context: ServerContext): void {
  app.route({
    ...mappingEndpoints.getParams,
    handler: async (request) => (await readRobot(context, request, 'history')).params,
  });

  app.route({
    ...mappingEndpoints.writeParams,
    handler: (request) => {
      const { appliedVersion, ...write } = request.body;
      return writeRobot(context, request, 'owner', (transaction, robot) =>
        appliedVersion === undefined
          ? queueParamsChange(transaction, request.caller, robot, write)
          : recordBluetoothWrite(transaction, request.caller, robot, {
              ...write,
              version: appliedVersion,
            }),
      );
    },
  });

  app.route({
    ...mappingEndpoints.dismissParamsConflict,
    handler: (request) => writeRobot(context, request, 'owner', dismissConflict),
  });
}
